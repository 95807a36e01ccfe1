import { matchesSearch } from '../../src/utils/text';

it.each([
  ['Boucle d’Or', "boucle d'or", true],
  ['Soin Cœur', 'coeur', true],
  ["O'Neil", 'oneil', true],
  ['Cut and blow-dry', 'blow dry, cut', true],
  ['Perm', '', true],
  ['Perm', 'perm cut', false],
])('matches "%s" against "%s": %s', (text, searchText, expected) => {
  expect(matchesSearch(text, searchText)).toBe(expected);
});
