import { DAY, HOUR, MINUTE, SECOND } from '@campus/domain/rules/time';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

type Time = string | number;

/** "40 s", "14 min", "3 h" or "2 d". */
export function formatSpan(ms: number): string {
  if (ms < MINUTE) return `${Math.max(0, Math.floor(ms / SECOND))} s`;
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min`;
  return ms < DAY ? `${Math.floor(ms / HOUR)} h` : `${Math.floor(ms / DAY)} d`;
}

export function formatAge(time: Time, now: number): string {
  const ms = now - new Date(time).getTime();
  return ms < MINUTE ? 'just now' : `${formatSpan(ms)} ago`;
}

/** The time of day, with the date unless it is today. */
export function formatTime(time: Time, now: number = Date.now()): string {
  return format(time, isSameDay(time, now) ? 'p' : 'MMM d, p');
}

export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}
