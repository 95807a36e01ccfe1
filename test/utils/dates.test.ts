import { formatDateTime } from '../../src/utils/dates';

it.each([
  ['Europe/Paris', '31 Dec 2026, 21:30'],
  ['Asia/Tokyo', 'Today, 05:30'],
])('formats an instant, and decides "Today", in the time zone %s', (timeZone, expected) => {
  jest.useFakeTimers({ now: Date.parse('2027-01-01T10:00:00Z') });

  expect(formatDateTime('2026-12-31T20:30:00Z', timeZone)).toBe(expected);
});
