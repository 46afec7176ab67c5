/** Money is integer cents and time is integer minutes. Each rounding goes through this module. */

/** Cents × basis points is micro-euros, so a percent of an hourly rate is exact in this unit. */
export const MICRO_EUROS_PER_CENT = 10_000;

/**
 * A daily target can be a fraction of a minute. Such fractions are multiples of 1/50,400, far above
 * this tolerance, while the floating-point error of their sums is far below it.
 */
const MINUTE_TOLERANCE = 1e-7;

/** Returns `dividend ÷ divisor`, rounded half up. Both must be integers. */
export function divideAndRound(dividend: number, divisor: number): number {
  if (dividend % 1 !== 0 || divisor % 1 !== 0 || divisor <= 0) {
    throw new RangeError(
      `dividend must be an integer and divisor a positive integer, received ${dividend} and ${divisor}`,
    );
  }
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** Converts a number with at most two decimals to hundredths: euros to cents, percent to basis points. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Returns `percent` of `baseCents`, rounded half up. `percent` may have three decimals. */
export function calculatePercentCents(baseCents: number, percent: number): number {
  return divideAndRound(baseCents * Math.round(percent * 1000), 100_000);
}

/** Like `calculatePercentCents`, but drops the fraction of a cent, as tax law does. */
export function truncatePercentCents(baseCents: number, percent: number): number {
  return Math.floor((baseCents * Math.round(percent * 1000)) / 100_000);
}

/** Converts a sum of minutes × micro-euros an hour to cents, rounded half up. */
export function roundTimeProductToCents(product: number): number {
  return divideAndRound(product, 60 * MICRO_EUROS_PER_CENT);
}

/** Returns the pay for `minutes` at `hourlyMicroEuros`, rounded half up. */
export function calculateTimeCents(minutes: number, hourlyMicroEuros: number): number {
  return roundTimeProductToCents(minutes * hourlyMicroEuros);
}

export function roundMinutes(exactMinutes: number): number {
  return Math.floor(exactMinutes + 0.5 + MINUTE_TOLERANCE);
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
