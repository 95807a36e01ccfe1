import { buildChartScale, formatCompactNumber } from '../../src/utils/chartScale';

it.each([
  { values: [0, 0], expectedTicks: [0, 50, 100] },
  { values: [240], expectedTicks: [0, 150, 300] },
  { values: [400, 1990], expectedTicks: [0, 1000, 2000] },
  { values: [-80, 580], expectedTicks: [-300, 0, 300, 600] },
  { values: [-2000], expectedTicks: [-2000, -1000, 0, 1000] },
])('encloses $values in round ticks', ({ values, expectedTicks }) => {
  expect(buildChartScale(values, 50, 100).ticks).toEqual(expectedTicks);
});

it('maps the ticks evenly from the bottom to the top of the plot', () => {
  const { ticks, getOffset } = buildChartScale([-80, 580], 50, 90);

  expect(ticks.map(getOffset)).toEqual([90, 60, 30, 0]);
});

it.each([
  [800, '800'],
  [1600, '1.6k'],
  [-2000, '−2k'],
  [3_000_000, '3M'],
])('formats %d as %s', (value, expectedText) => {
  expect(formatCompactNumber(value)).toBe(expectedText);
});
