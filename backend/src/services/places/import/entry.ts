import { Refusal } from '@campus/domain/contract/errors';
import type { LatLon, Outline } from '@campus/domain/rules/geo';
import { LIMITS } from '@campus/domain/rules/limits';

/** One named row or feature as the file has it: not yet known to be in degrees, or the right way round. */
export type Entry = {
  /** "Row 7" or "Feature 7", as the admin would find it. */
  where: string;
  name: string;
  /** Some coordinate has three decimals, which is about 100 m. */
  precise: boolean;
} & ({ point: LatLon; outline?: undefined } | { point?: undefined; outline: Outline });

export interface Reading {
  entries: Entry[];
  /** Where the rows or features that name no place are. */
  unnamed: string[];
  notes: string[];
}

const QUOTED_CHARACTERS = 40;

/** The file's own text inside a message, kept short. */
export function quote(text: string): string {
  const shown = Array.from(text.slice(0, QUOTED_CHARACTERS * 2))
    .slice(0, QUOTED_CHARACTERS)
    .join('');
  return `"${shown}${shown.length < text.length ? '…' : ''}"`;
}

export function badFile(message: string): Refusal {
  return new Refusal('bad_import', message);
}

export function badEntry({ where, name }: { where: string; name: string }, cause: string): Refusal {
  return badFile(`${where} (${quote(name)}): ${cause}`);
}

export function refuseIfTooMany(count: number): void {
  if (count > LIMITS.placesPerOrg) {
    throw new Refusal('too_large', `A file can hold at most ${LIMITS.placesPerOrg.toLocaleString('en')} places.`);
  }
}

/** Spreadsheet cells hold line breaks and doubled spaces that nobody means as part of a name. */
export function tidyName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
