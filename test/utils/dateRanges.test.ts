import { buildPresetRanges, formatDateRange } from '../../src/utils/dateRanges';

it.each([
  ['2027-01-09', '9 Jan 2027'],
  ['2027-01-03', '3 Jan – 9 Jan 2027'],
  ['2026-01-09', '9 Jan 2026 – 9 Jan 2027'],
])('formats the range from %s to 2027-01-09 as "%s"', (fromDate, expected) => {
  expect(formatDateRange({ fromDate, toDate: '2027-01-09' })).toBe(expected);
});

it.each([
  ['last7Days', '2027-01-05', '2027-01-11'],
  ['last30Days', '2026-12-13', '2027-01-11'],
  ['thisMonth', '2027-01-01', '2027-01-11'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
])('builds %s as %s to %s', (preset, fromDate, toDate) => {
  expect(buildPresetRanges('2027-01-11')[preset]).toEqual({ fromDate, toDate });
});
