import { compareNames } from "../format.ts";
import type { Yacht, YachtType } from "../records/yacht.ts";

/** Whether a yacht is of the wanted type and base. Bases are compared without case. */
export function suits(
  yacht: Yacht,
  { type, base }: { type?: YachtType; base?: string },
): boolean {
  return (
    (!type || yacht.type === type) &&
    (!base || yacht.base.toLowerCase() === base.toLowerCase())
  );
}

/** The fleet's bases, once each, in order. */
export function basesOf(yachts: readonly Yacht[]): string[] {
  const bases = new Map(yachts.map(({ base }) => [base.toLowerCase(), base]));
  return [...bases.values()].sort(compareNames);
}
