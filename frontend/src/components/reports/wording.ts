import { isApproximate } from '@campus/domain/rules/geo';
import { MINUTE } from '@campus/domain/rules/time';
import type { Report } from '@campus/domain/schemas/report';
import { formatAge, formatSpan, formatTime } from '@/utils/format';

const FIX_OLD_AFTER_MS = 2 * MINUTE;

export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "Koerner Library, floor 2", or as much of that as is known. */
export function placeName({ address, locationNote }: Report): string {
  return [address, locationNote].filter(Boolean).join(', ');
}

function precision({ lat, locationOff, locationSource, accuracyM, locatedAt, writtenAt }: Report): string {
  if (lat === null) return locationOff ? 'Location off' : 'No location';
  if (locationSource !== 'gps') return locationSource === 'pin' ? 'Pinned by hand' : 'Chosen from places';
  const fixAgeMs = locatedAt ? Date.parse(writtenAt) - Date.parse(locatedAt) : 0;
  return joinFacts(
    isApproximate(accuracyM) && 'Approximate',
    accuracyM !== null && `±${Math.round(accuracyM)} m`,
    fixAgeMs >= FIX_OLD_AFTER_MS && `position from ${formatSpan(fixAgeMs)} earlier`,
  );
}

/** "Koerner Library, floor 2 · ±12 m · written 14 min ago". */
export function placeLine(report: Report, now: number): string {
  return joinFacts(placeName(report), precision(report), `written ${formatAge(report.writtenAt, now)}`);
}

export function waitedOffline({ writtenAt, createdAt }: Report): boolean {
  return Date.parse(createdAt) - Date.parse(writtenAt) >= MINUTE;
}

export function timesLine(report: Report, now: number): string {
  const arrived = formatTime(report.createdAt, now);
  return waitedOffline(report) ? `Written ${formatTime(report.writtenAt, now)}, arrived ${arrived}` : arrived;
}

export function photosArriving({ photos, expectedPhotos }: Report): string | undefined {
  const missing = expectedPhotos - photos.length;
  if (missing > 0) return expectedPhotos === 1 ? '1 photo arriving' : `${missing} of ${expectedPhotos} photos arriving`;
}
