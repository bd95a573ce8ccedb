/**
 * An amount in major units with at most two decimals, as on the wire.
 * Amounts compare safely with < and ===, but arithmetic must go through this
 * file, which works in whole cents.
 */
export type Money = number;

const hundredths = (value: number): bigint => BigInt(Math.round(value * 100));
const fromCents = (cents: bigint): Money => Number(cents) / 100;
const ONE_HUNDRED_PERCENT = 10_000n;

/** Rounds half away from zero, so that a credit mirrors its invoice. */
function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const half = dividend < 0n ? -divisor : divisor;
  return (2n * dividend + half) / (2n * divisor);
}

export function hasTwoDecimalsAtMost(value: number): boolean {
  return Math.round(value * 100) / 100 === value;
}

export function sum(amounts: readonly Money[]): Money {
  let cents = 0;
  for (const amount of amounts) cents += Math.round(amount * 100);
  return cents / 100;
}

export function sumAmounts(items: readonly { amount: Money }[]): Money {
  return sum(items.map((item) => item.amount));
}

export const add = (...amounts: Money[]): Money => sum(amounts);
export const subtract = (from: Money, amount: Money): Money =>
  sum([from, -amount]);
export const negate = (amount: Money): Money => subtract(0, amount);

/** amount × numerator / denominator for whole-number factors, rounded once. */
export function scale(
  amount: Money,
  numerator: number,
  denominator = 1,
): Money {
  return fromCents(
    divideRounded(hundredths(amount) * BigInt(numerator), BigInt(denominator)),
  );
}

export function percentOf(amount: Money, pct: number): Money {
  return fromCents(
    divideRounded(hundredths(amount) * hundredths(pct), ONE_HUNDRED_PERCENT),
  );
}

export function taxIncludedIn(gross: Money, ratePct: number): Money {
  const rate = hundredths(ratePct);
  return fromCents(
    divideRounded(hundredths(gross) * rate, ONE_HUNDRED_PERCENT + rate),
  );
}

export function netOf(gross: Money, ratePct: number): Money {
  return subtract(gross, taxIncludedIn(gross, ratePct));
}

/**
 * Divides an amount in proportion to the weights, by largest remainder, so
 * that the shares add up to it exactly. The weights must add up to more than 0.
 */
export function apportion(amount: Money, weights: readonly Money[]): Money[] {
  const cents = hundredths(amount);
  const whole = hundredths(sum(weights));
  const shares = weights.map((weight) => {
    const exact = cents * hundredths(weight);
    const remainder = ((exact % whole) + whole) % whole;
    return { cents: (exact - remainder) / whole, remainder };
  });
  const leftOver = shares.reduce((rest, share) => rest - share.cents, cents);
  const byRemainder = [...shares].sort((a, b) =>
    Number(b.remainder - a.remainder),
  );
  for (const share of byRemainder.slice(0, Number(leftOver))) share.cents += 1n;
  return shares.map((share) => fromCents(share.cents));
}
