import type { ErrorCode } from '@campus/domain/contract/errors';

/** No answer came from our server, so the request may or may not have arrived. */
export class NetworkFailure extends Error {}

/** The server answered that it cannot do this now. A later try may work. */
export class ServerFailure extends Error {}

/** The server understood and said no. The same request would be refused again. */
export class Refused extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refused {
  return error instanceof Refused && codes.some((code) => code === error.code);
}
