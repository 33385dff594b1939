import * as z from 'zod';

/** Every refusal: its HTTP status, and the message shown when the thrower has no more exact one. */
export const ERRORS = {
  bad_input: [400, 'That input is not valid.'],
  bad_code: [400, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  bad_passkey: [400, 'That passkey could not be verified. Try again, or use a code.'],
  bad_photo: [400, 'That file is not a photo that can be read.'],
  bad_import: [400, 'That file could not be read as a list of places.'],
  unknown_file: [400, 'That photo is not on the server. Upload it again.'],
  unknown_category: [400, 'That category does not exist in this organization.'],
  no_session: [401, 'Sign in to continue.'],
  wrong_role: [403, 'Your role does not allow this.'],
  wrong_status: [403, 'That is not allowed in the current status.'],
  last_admin: [403, 'An organization needs an admin. Make someone else an admin first.'],
  anonymous_off: [403, 'This organization no longer accepts reports with a hidden name.'],
  not_found: [404, 'That does not exist, or is not yours to see.'],
  unknown_join_code: [404, 'No organization has that join code. Check it with your campus.'],
  report_withdrawn: [404, 'The reporter withdrew this report.'],
  conflict: [409, 'Someone else changed this first.'],
  already_withdrawn: [409, 'You deleted this report, so it was not sent again.'],
  too_many_photos: [409, 'This report already has all the photos that it can hold.'],
  escort_running: [409, 'You have an escort running. End it first.'],
  escort_ended: [409, 'This escort has ended.'],
  too_large: [413, 'That is too large.'],
  too_often: [429, 'Too many tries. Wait a moment and try again.'],
  internal: [500, 'The server had a problem. Try again.'],
  mail_failed: [503, 'The email could not be sent. Try again in a moment.'],
  unavailable: [503, 'The server cannot do this right now. Try again in a moment.'],
  storage_full: [507, 'The server is out of storage, so this was not saved.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

/** Thrown on the server to refuse a request with an entry of the catalogue. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code][1],
  ) {
    super(message);
    this.status = ERRORS[code][0];
  }
}

export const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
