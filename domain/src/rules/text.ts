/** Code points, because every engine agrees on them and Hermes cannot segment graphemes. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

export function isBlank(text: string | null | undefined): boolean {
  return !text?.trim();
}

/** PostgreSQL cannot hold NUL, and half a surrogate pair has no UTF-8 form. */
export function isStorable(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** The form in which text is searched: blind to letter case and accents. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
