import { addClosure, groupClosedDates, removeClosure } from '../../src/utils/closedDates';

const NEW_YEAR = { fromDate: '2027-12-31', toDate: '2028-01-01' };
const CLOSED_DATES = ['2027-12-25', '2027-12-31', '2028-01-01'];

it('groups consecutive dates across the end of a year', () => {
  expect(groupClosedDates(CLOSED_DATES)).toEqual([
    { fromDate: '2027-12-25', toDate: '2027-12-25' },
    NEW_YEAR,
  ]);
});

it('adds an overlapping closure without repeating a date', () => {
  expect(addClosure(['2027-12-25', '2028-01-01'], NEW_YEAR)).toEqual(CLOSED_DATES);
});

it('removes only the dates of the closure', () => {
  expect(removeClosure(CLOSED_DATES, NEW_YEAR)).toEqual(['2027-12-25']);
});
