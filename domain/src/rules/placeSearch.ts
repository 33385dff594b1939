import { LIMITS } from './limits';
import { foldForSearch } from './text';

/** Lower is better. */
const RANK = { whole: 0, start: 1, wordStarts: 2, inside: 3 } as const;

/** "St. John's" and "st johns" are the same words. */
function wordsOf(text: string): string[] {
  return foldForSearch(text)
    .replace(/['’]/g, '')
    .split(/[\s!-/:-@[-`{-~\u2010-\u2027]+/)
    .filter(Boolean);
}

function rankOf(name: string, words: string[], phrase: string): number | undefined {
  if (!words.every((word) => name.includes(word))) return undefined;
  if (name.startsWith(phrase)) return name.length === phrase.length ? RANK.whole : RANK.start;
  return words.every((word) => name.includes(` ${word}`)) ? RANK.wordStarts : RANK.inside;
}

/**
 * Prepares a search of these places, blind to case, accents, punctuation and word order.
 * It returns every match, best first, and nothing for an empty query.
 */
export function placeSearch<P extends { name: string }>(places: readonly P[]): (query: string) => P[] {
  // Shortest first, so that within a rank "Library" comes before "Library Annex" with no sort per keystroke.
  const byLength: { place: P; name: string }[][] = [];
  for (const place of places) {
    const name = ` ${wordsOf(place.name).join(' ')}`;
    (byLength[name.length] ??= []).push({ place, name });
  }
  const index = byLength.flat();

  return (query) => {
    const words = wordsOf(query.slice(0, LIMITS.placeName));
    if (words.length === 0) return [];
    const phrase = ` ${words.join(' ')}`;
    const ranks: P[][] = Object.values(RANK).map(() => []);
    for (const { place, name } of index) {
      const rank = rankOf(name, words, phrase);
      if (rank !== undefined) ranks[rank]?.push(place);
    }
    return ranks.flat();
  };
}
