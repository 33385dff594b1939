import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkInPost, checkInText } from '../src/rules/checkInMessage';
import { isStorable } from '../src/rules/text';
import { DAY, HOUR, MINUTE } from '../src/rules/time';

const position = { lat: 49.26665, lon: -123.25512, at: 0, live: true };
const LINK = 'https://www.openstreetmap.org/?mlat=49.26665&mlon=-123.25512&zoom=17';

test('the status comes first, then the note, then the map link', () => {
  expect(checkInText({ kind: 'ok', note: ' ', position }, 0)).toBe(`I'm here and OK\n${LINK}`);
  expect(checkInText({ kind: 'help', note: ' By the gym ', position }, 0)).toBe(
    `I'm here and I need help\nBy the gym\n${LINK}`,
  );
  expect(checkInText({ kind: 'ok', note: '', position: null }, 0)).toBe("I'm here and OK\nLocation unavailable");
});

test.each([
  [false, 5000, 'under a minute'],
  [false, MINUTE, '1 minute'],
  [true, 14 * MINUTE, '14 minutes'],
  [false, 3 * HOUR, '3 hours'],
  [false, 2 * DAY, '2 days'],
])('a position that is not current is labelled with its age (live: %s, %i ms)', (live, age, words) => {
  expect(checkInText({ kind: 'ok', note: '', position: { ...position, live } }, age)).toBe(
    `I'm here and OK\nLast known position, ${words} ago: ${LINK}`,
  );
});

test('a post on X fits by shortening the note alone', () => {
  const notes = fc.string({ unit: fc.constantFrom('a', ' ', '助', '😀'), maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(notes, fc.boolean(), (note, live) => {
      const post = checkInPost({ kind: 'help', note, position: { ...position, live } }, 0);
      expect(post.replace(/助|😀|…/gu, 'xx').length).toBeLessThanOrEqual(280);
      expect(post.startsWith(`I'm here and I need help\n${note.trim().slice(0, 20)}`)).toBe(true);
      expect(post.endsWith(LINK) && isStorable(post)).toBe(true);
    }),
    { seed: 7 },
  );
  const short = { kind: 'ok' as const, note: 'Home soon', position };
  expect(checkInPost(short, 0)).toBe(checkInText(short, 0));
});
