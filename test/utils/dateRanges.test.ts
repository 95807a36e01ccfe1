import { buildPresetRanges, getBranchDay } from '../../src/utils/dateRanges';

it.each([
  ['2027-01-01T02:59:00Z', 'Europe/Paris', '2026-12-31'],
  ['2027-01-01T03:00:00Z', 'Europe/Paris', '2027-01-01'],
  ['2027-01-01T23:30:00Z', 'Europe/Paris', '2027-01-01'],
  ['2027-01-01T20:00:00Z', 'Asia/Tokyo', '2027-01-02'],
])('puts %s in %s on branch day %s', (instant, timeZone, expectedDay) => {
  expect(getBranchDay(Date.parse(instant), timeZone)).toBe(expectedDay);
});

it('falls back to the phone’s time zone when the engine rejects the branch’s', () => {
  expect(getBranchDay(new Date(2027, 0, 11, 3, 59).getTime(), 'Unknown/Zone')).toBe('2027-01-10');
});

it.each([
  ['last7Days', '2027-01-05', '2027-01-11'],
  ['last30Days', '2026-12-13', '2027-01-11'],
  ['thisMonth', '2027-01-01', '2027-01-11'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
])('builds %s as %s to %s', (preset, fromDate, toDate) => {
  expect(buildPresetRanges('2027-01-11')[preset]).toEqual({ fromDate, toDate });
});
