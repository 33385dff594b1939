import { once } from 'node:events';
import { Refusal } from '@campus/domain/contract/errors';
import type { FastifyRequest } from 'fastify';

const FORM_OVERHEAD_BYTES = 64 * 1024;

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const tooLarge = (): Refusal =>
    new Refusal('too_large', `That file is larger than the limit of ${maxBytes / 2 ** 20} MB.`);
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, fields: 8, fieldSize: 1024, parts: 10 } });
    if (part?.fieldname === 'file') {
      // By itself, `toBuffer` reads to the end of the body before it refuses.
      const overLimit = part.file.truncated ? Promise.resolve() : once(part.file, 'limit');
      return await Promise.race([part.toBuffer(), overLimit.then(() => Promise.reject(tooLarge()))]);
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if ((error as NodeJS.ErrnoException).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
  }
  throw new Refusal('bad_input', 'Send the whole file as a multipart/form-data part named “file”.');
}
