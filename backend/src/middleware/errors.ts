import { Refusal } from '@campus/domain/contract/errors';
import { LIMITS } from '@campus/domain/rules/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { TooOften } from '../gateways/throttle';

// Codes of Node, SQLite and PostgreSQL.
const STORAGE_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const STORE_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|SQLITE_BUSY|SQLITE_IOERR|08|53300|57P0|40P01)/;
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;
const ROW_GONE = /^(SQLITE_CONSTRAINT_FOREIGNKEY|23503)$/;

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', statusCode = 500, message } = error;
  if (statusCode === 413)
    return new Refusal('too_large', `The body is larger than the limit of ${LIMITS.jsonBytes / 1024} kB.`);
  if (statusCode === 403 || statusCode === 404) return new Refusal('not_found');
  if (statusCode < 500) return new Refusal('bad_input', 'The request is malformed.');
  if (STORAGE_FULL.test(code)) return new Refusal('storage_full');
  if (STORE_AWAY.test(code) || CONNECTION_LOST.test(message)) return new Refusal('unavailable');
  return new Refusal(ROW_GONE.test(code) ? 'conflict' : 'internal');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (refusal !== (error as Error) && refusal.status >= 500)
    request.log.error({ err: error, req: request }, 'request failed');
  if (refusal instanceof TooOften) reply.header('retry-after', refusal.retryAfterSeconds);
  void reply.code(refusal.status).send({ error: { code: refusal.code, message: refusal.message } });
}
