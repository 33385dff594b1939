import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { placeSearch } from '../src/rules/placeSearch';

const searchIn = (...names: string[]) => {
  const search = placeSearch(names.map((name) => ({ name })));
  return (query: string) => search(query).map(({ name }) => name);
};

describe('placeSearch', () => {
  const search = searchIn('Ada C. Marsh Library', 'Café Émile', "St. John's College", '図書館', 'Lab (B+2)');

  it.each([
    ['MARSH', 'Ada C. Marsh Library'],
    ['library marsh', 'Ada C. Marsh Library'],
    ['  mar   lib ', 'Ada C. Marsh Library'],
    ['cafe emile', 'Café Émile'],
    ['cólLege', "St. John's College"],
    ['st johns', "St. John's College"],
    ['john’s', "St. John's College"],
    ['書館', '図書館'],
    ['(b+2', 'Lab (B+2)'],
  ])('finds %j', (query, name) => expect(search(query)).toEqual([name]));

  it.each(['', '   ', '.*', 'marsh college'])('finds nothing for %j', (query) => expect(search(query)).toEqual([]));

  it('puts the whole name first, then its start, then the start of a word, then the middle of one', () => {
    const found = searchIn('Stuart', 'Fine Arts', 'Arts Annex East', 'Arts Annex', 'Art')('art');
    expect(found).toEqual(['Art', 'Arts Annex', 'Arts Annex East', 'Fine Arts', 'Stuart']);
  });

  it('finds any place by its own words in reverse', () => {
    const words = fc.array(fc.stringMatching(/^[a-zA-Zéñü0-9]{1,9}$/), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(words, (parts) => {
        expect(searchIn('Other', parts.join(' '))([...parts].reverse().join(' '))).toContain(parts.join(' '));
      }),
      { seed: 4 },
    );
  });
});
