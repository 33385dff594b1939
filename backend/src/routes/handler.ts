import type { ReplyOf, Route } from '@campus/domain/contract/route';
import type { RouteName, Routes } from '@campus/domain/contract/routes';
import type * as z from 'zod';
import type { Caller, Context, ReadUpload } from '../services/context';

type Parsed<R, Part extends string> =
  R extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

/** A request that has passed its route's session check and schemas. */
interface Call<R extends Route> {
  caller: R extends { open: true } ? undefined : Caller;
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  readUpload: ReadUpload;
  ip: string;
}

type Result<R extends Route> = R extends { jpeg: true }
  ? Buffer
  : R extends { response: z.ZodType }
    ? ReplyOf<R>
    : void;

export type Handlers = {
  [Name in RouteName]: (
    context: Context,
    call: Call<Routes[Name]>,
  ) => Result<Routes[Name]> | Promise<Result<Routes[Name]>>;
};
