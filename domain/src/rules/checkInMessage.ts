import type { LatLon } from './geo';
import { DAY, HOUR, MINUTE } from './time';

export const CHECK_IN_KINDS = ['ok', 'help'] as const;
export type CheckInKind = (typeof CHECK_IN_KINDS)[number];

export const CHECK_IN_CHANNELS = ['sms', 'email', 'twitter', 'facebook'] as const;
export type CheckInChannel = (typeof CHECK_IN_CHANNELS)[number];

export const HEADLINES: Record<CheckInKind, string> = { ok: "I'm here and OK", help: "I'm here and I need help" };

export interface Whereabouts extends LatLon {
  at: number;
  /** It comes from the running GPS, not from memory. */
  live: boolean;
}

export interface CheckInContent {
  kind: CheckInKind;
  note: string;
  position: Whereabouts | null;
}

const LIVE_FOR_MS = 2 * MINUTE;
const POST_WEIGHT = 280;
const ELLIPSIS = '…';

export function mapLink(point: LatLon): string {
  const [lat, lon] = [point.lat.toFixed(5), point.lon.toFixed(5)];
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}&zoom=17`;
}

function ageInWords(ms: number): string {
  if (ms < MINUTE) return 'under a minute';
  const [size, unit] = ms < HOUR ? [MINUTE, 'minute'] : ms < DAY ? [HOUR, 'hour'] : [DAY, 'day'];
  const count = Math.floor(ms / size);
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

function locationLine(position: Whereabouts | null, now: number): string {
  if (!position) return 'Location unavailable';
  const age = now - position.at;
  if (position.live && age < LIVE_FOR_MS) return mapLink(position);
  return `Last known position, ${ageInWords(age)} ago: ${mapLink(position)}`;
}

export function checkInText({ kind, note, position }: CheckInContent, now: number): string {
  return [HEADLINES[kind], note.trim(), locationLine(position, now)].filter(Boolean).join('\n');
}

/** Never less than X's own count, in which most characters past U+10FF weigh two. */
function weightOnX(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + (character > '\u10ff' ? 2 : 1), 0);
}

/** Fits one post on X by shortening the note, and never the link. */
export function checkInPost(content: CheckInContent, now: number): string {
  const kept = Array.from(content.note.trim());
  let text = checkInText(content, now);
  while (weightOnX(text) > POST_WEIGHT && kept.pop())
    text = checkInText({ ...content, note: kept.join('').trimEnd() + ELLIPSIS }, now);
  return text;
}
