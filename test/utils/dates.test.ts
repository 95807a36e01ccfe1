import { formatDateTime, formatTimeAgo } from '../../src/utils/dates';

it.each([
  ['Europe/Paris', '31 Dec 2026, 21:30'],
  ['Asia/Tokyo', 'Today, 05:30'],
])('formats an instant, and decides "Today", in the time zone %s', (timeZone, expected) => {
  jest.useFakeTimers({ now: Date.parse('2027-01-01T10:00:00Z') });

  expect(formatDateTime('2026-12-31T20:30:00Z', timeZone)).toBe(expected);
});

it.each([
  ['2027-01-11', 'today'],
  ['2027-01-10', 'yesterday'],
  ['2026-12-29', '13 days ago'],
  ['2026-12-28', '2 weeks ago'],
  ['2026-11-02', '2 months ago'],
  ['2025-01-11', '2 years ago'],
])('formats the time from %s to 2027-01-11 as "%s"', (isoDate, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00') });

  expect(formatTimeAgo(`${isoDate}T09:00:00`)).toBe(expectedText);
});
