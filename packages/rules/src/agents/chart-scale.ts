const MAX_STEPS = 4;
const EMPTY_SCALE = [0, 5000, 10_000];

/** Round values for a chart's axis, from zero to the first at or above `highest`. */
export function axisTicks(highest: number): number[] {
  if (highest <= 0) return EMPTY_SCALE;
  const finest = Math.max(1, highest / MAX_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(finest));
  const step =
    magnitude * ([1, 2, 5].find((n) => n * magnitude >= finest) ?? 10);
  return Array.from(
    { length: Math.ceil(highest / step) + 1 },
    (_, index) => index * step,
  );
}

const UNITS = [
  [1e12, "T"],
  [1e9, "B"],
  [1e6, "M"],
  [1e3, "k"],
] as const;

/** `20k`, `1.5M`. Hermes has no compact notation of its own. */
export function axisLabel(tick: number): string {
  const [size, letter] = UNITS.find(([unit]) => tick >= unit) ?? [1, ""];
  return `${tick / size}${letter}`;
}
