import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitAtLinks } from '@/utils/links';

const linksIn = (text) => splitAtLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['Ring me on (604) 555-0142.', ['tel:6045550142']],
  ['+44 20 7946 0958 or 604.555.0142', ['tel:+442079460958', 'tel:6045550142']],
  ['Call 911 from room 214', ['tel:911']],
  [
    'See https://example.edu/a?id=6045550142, or example.org.',
    ['https://example.edu/a?id=6045550142', 'http://example.org'],
  ],
  ['Write to safety@example.edu', ['mailto:safety@example.edu']],
  ['On 2027-01-06 14:30 at 49.266712, -123.255190, floor 2', []],
  ['javascript:alert(1) data:text/html,x file:///etc/hosts', []],
])('%s', (text, urls) => expect(linksIn(text)).toEqual(urls));

test('the parts add up to the text as typed, and lead only to the web, mail or a call', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.webUrl(),
    fc.constantFrom(' call ', '604 555 0142', '+1', '(', 'a@b.org', '🔪'),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('');
      expect(splitAtLinks(text).reduce((all, part) => all + part.text, '')).toBe(text);
      for (const url of linksIn(text)) expect(url).toMatch(/^(https?|mailto|tel):/i);
    }),
    { seed: 13 },
  );
});
