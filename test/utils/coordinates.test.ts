import { parseCoordinate, parseCoordinatePair } from '../../src/utils/coordinates';

it.each([
  '48.853, 2.369',
  '(48.853,2.369)',
  '48.85300° N, 2.36900° E',
  '48,85300° N, 2,36900° E',
  '48.853 N 2.369 E',
  `48°51'10.8"N 2°22'08.4"E`,
  '48° 51′ 10.8″ N, 2° 22′ 8.4″ E',
  '\u200e٤٨٫٨٥٣، ٢٫٣٦٩',
])('parses the pair %s', (text) => {
  expect(parseCoordinatePair(text)).toEqual({
    lat: expect.closeTo(48.853, 6),
    lng: expect.closeTo(2.369, 6),
  });
});

it.each(['48,853', '48.853° N', 'Paris'])('finds no pair in %s', (text) => {
  expect(parseCoordinatePair(text)).toBeNull();
});

it.each([
  ['−23,5614', -23.5614],
  ['23.5614° S', -23.5614],
  ['23.5614° W', null],
  ['-23.5614° S', null],
  ['4 8', null],
])('parses the latitude %s as %s', (text, expected) => {
  expect(parseCoordinate(text, 'lat')).toBe(expected);
});
