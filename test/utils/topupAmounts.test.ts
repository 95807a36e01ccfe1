import { getInitialTopupAmount } from '../../src/utils/topupAmounts';

it.each([
  [undefined, 100],
  [150, 10],
  [2_091, 21],
  [500_000, 2000],
])('proposes a valid amount for a shortfall of %s cents', (minimumCents, expectedAmount) => {
  expect(getInitialTopupAmount(minimumCents)).toBe(expectedAmount);
});
