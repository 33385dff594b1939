import type * as z from 'zod';

export const API_PREFIX = '/api/v1';
/** A page of the server's own, not a screen of the app. */
export const PRIVACY_PATH = '/privacy';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Needs no session. */
  open?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes one multipart part named `file`. */
  upload?: true;
  /** The JSON reply. With none, the route answers 204, or with a JPEG if `jpeg` is set. */
  response?: z.ZodType;
  jpeg?: true;
}

/** What a route answers, for either side. */
export type ReplyOf<R extends Route> = R extends { response: z.ZodType } ? z.output<R['response']> : undefined;
