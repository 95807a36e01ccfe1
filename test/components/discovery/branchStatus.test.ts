import {
  formatOpeningStatus,
  getQueueBadge,
  getWaitBadge,
} from '../../../src/components/discovery/nearby/branchStatus';
import { openStatus } from '../../support/discovery';

it.each([
  [true, '2027-01-11T20:00:00+09:00', 'Open until 20:00'],
  [true, '2027-01-12T02:00:00+01:00', 'Open until 02:00'],
  [true, '2027-01-13T18:00:00+01:00', 'Open until Wed 18:00'],
  [true, null, 'Open 24 hours'],
  [false, '2027-01-11T14:00:00+01:00', 'Opens 14:00'],
  [false, '2027-01-12T09:00:00+01:00', 'Opens Tue 09:00'],
  [false, null, 'Closed this week'],
])('formats isOpen %s with a change at %s as "%s"', (isOpen, changesAt, expectedText) => {
  expect(formatOpeningStatus({ ...openStatus, isOpen, changesAt })).toBe(expectedText);
});

it.each([
  [{}, 'No queue'],
  [{ waitingCount: 2 }, '2 waiting'],
  [{ waitingCount: 2, paused: true }, 'Queue paused'],
  [{ isOpen: false, paused: true }, 'Closed'],
])('labels the queue of %j as "%s"', (fields, expectedLabel) => {
  expect(getQueueBadge({ ...openStatus, ...fields }).label).toBe(expectedLabel);
});

it.each([
  [{}, 'No queue'],
  [{ nextCallMin: 90 }, '1 h 30 min'],
  [{ waitingCount: 2 }, 'No wait'],
  [{ waitingCount: 2, nextCallMin: null }, '2 waiting'],
  [{ nextCallMin: 20, isOpen: false }, 'Closed'],
])('labels the wait of %j as "%s"', (fields, expectedLabel) => {
  expect(getWaitBadge({ ...openStatus, ...fields }).label).toBe(expectedLabel);
});
