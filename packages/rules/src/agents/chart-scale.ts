const MAX_STEPS = 4;
const EMPTY_AXIS = [0, 5000, 10_000];
/** A value this many times the next one would flatten all the others. */
const DWARFS_AT = 8;

/**
 * Round values for a chart's axis, from zero up. Where one value dwarfs the rest the axis fits the
 * rest, and the chart shows that one bar as cut.
 */
export function axisTicks(values: readonly number[]): number[] {
  const [highest = 0, next = 0] = [...values].sort((a, b) => b - a);
  const top = next > 0 && highest >= next * DWARFS_AT ? next : highest;
  if (top <= 0) return EMPTY_AXIS;
  const finest = Math.max(1, top / MAX_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(finest));
  const step =
    magnitude * ([1, 2, 5].find((n) => n * magnitude >= finest) ?? 10);
  return Array.from(
    { length: Math.ceil(top / step) + 1 },
    (_, index) => index * step,
  );
}

const UNITS = [
  [1e12, "T"],
  [1e9, "B"],
  [1e6, "M"],
  [1e3, "k"],
] as const;

/** `20k`, `1.25M`. Hermes has no compact notation of its own. */
export function axisLabel(value: number): string {
  const rounded = Number(value.toPrecision(3));
  const [size, letter] = UNITS.find(([unit]) => rounded >= unit) ?? [1, ""];
  return `${rounded / size}${letter}`;
}
