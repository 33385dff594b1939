import { Refusal } from '@campus/domain/contract/errors';
import { LIMITS } from '@campus/domain/rules/limits';
import { fieldOf } from '@campus/domain/schemas/common';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

const english = z.locales.en().localeError;

/** Words the problems for which a schema has no message of its own. */
const nameTheField: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'invalid_type' && !issue.path?.length) return 'Send a JSON object as the body.';
  if (issue.input === undefined) return `${fieldOf(issue)} is required.`;
  const detail = english(issue);
  const text = typeof detail === 'string' ? detail : (detail?.message ?? '');
  return `${fieldOf(issue)} is not valid: ${text.replace(/^[^:]*: /, '')}.`;
};

function nestsDeeperThan(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, levels - 1));
}

export function registerValidation(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text.trim() === '') return done(null, undefined);
    void parseJson(request, text, (error, body) => {
      if (error) done(new Refusal('bad_input', 'The body is not valid JSON.'));
      else if (!nestsDeeperThan(body, LIMITS.jsonDepth)) done(null, body);
      else done(new Refusal('bad_input', `The body is nested more than ${LIMITS.jsonDepth} levels deep.`));
    });
  });
  // Some HTTP clients label even an empty POST as a form.
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, text, done) => {
    done(text === '' ? null : new Refusal('bad_input', 'Send the body as application/json.'), undefined);
  });

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input, { error: nameTheField });
    return result.success
      ? { value: result.data }
      : { error: new Refusal('bad_input', result.error.issues[0]?.message) };
  });
  // Replies are built field by field and typed by their schemas, so checking them again would only cost time.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
}
