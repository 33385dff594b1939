import { LinkifyIt } from 'linkify-it';

export interface TextPart {
  text: string;
  url?: string;
}

const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

/** A run of digits as a phone number is written, with the word that may tell to ring it. */
const NUMBER = /(\b(?:call|dial|phone|ring|text)\s+)?((?:\+|\(|\b)\d(?:[ ().-]{0,2}\d)+\b)/gi;
const DATE_OR_DECIMAL = /\d{4}-\d\d-\d\d|^\d+\.\d+(?:$| )/;

export function phoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

/** A short number, such as 911, counts only after a word like "call". Otherwise it may be a room. */
function isPhone(number: string, toldToCall: boolean): boolean {
  const digits = number.replace(/\D/g, '').length;
  return digits >= (toldToCall ? 3 : 7) && digits <= 15 && !DATE_OR_DECIMAL.test(number);
}

function phonesIn(text: string): { index: number; raw: string; url: string }[] {
  return Array.from(text.matchAll(NUMBER)).flatMap(({ index, 1: verb = '', 2: raw = '' }) =>
    isPhone(raw, verb !== '') ? { index: index + verb.length, raw, url: phoneUrl(raw) } : [],
  );
}

/** Cuts a text at its web addresses, email addresses and phone numbers. The parts add up to the text as typed. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const { index, raw, url } of [...(linkify.match(text) ?? []), ...phonesIn(text)].sort(
    (a, b) => a.index - b.index,
  )) {
    if (index < done) continue;
    parts.push({ text: text.slice(done, index) }, { text: raw, url });
    done = index + raw.length;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text !== '');
}
