const TICK_INTERVAL_COUNT = 2;

export interface ChartScale {
  /** Round values in ascending order. They include 0 and enclose every value. */
  ticks: number[];
  /** Returns the distance of `value` from the top of the plot. */
  getOffset: (value: number) => number;
}

export function buildChartScale(values: number[], minimumStep: number, height: number): ChartScale {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(minimumStep * TICK_INTERVAL_COUNT, ...values);
  const step = roundUpStep(Math.max(maximum, -minimum) / TICK_INTERVAL_COUNT);
  const firstIndex = Math.floor(minimum / step);
  const lastIndex = Math.ceil(maximum / step);
  const intervalCount = lastIndex - firstIndex;

  return {
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step),
    getOffset: (value) => ((lastIndex - value / step) / intervalCount) * height,
  };
}

/** Formats 800 as "800" and 1600 as "1.6k". Hermes on iOS lacks Intl's compact notation. */
export function formatCompactNumber(value: number): string {
  if (value < 0) return `−${formatCompactNumber(-value)}`;
  if (value >= 1_000_000) return `${value / 1_000_000}M`;
  return value >= 1_000 ? `${value / 1_000}k` : String(value);
}

/** Rounds 12 up to 15 and 860 up to 900. The result is an integer. */
function roundUpStep(value: number): number {
  const increment = Math.max(1, 10 ** Math.floor(Math.log10(value)) / 2);
  return Math.ceil(value / increment) * increment;
}
