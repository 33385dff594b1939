const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

export function iso(time: number): string;
export function iso(time: number | null): string | null;
export function iso(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

/** An offset can carry a time out of the four-digit years, which no client would read back. */
export function epochOf(instant: string): number {
  return Math.min(Math.max(Date.parse(instant), 0), LAST_INSTANT);
}
