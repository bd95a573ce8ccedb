import { createHash } from "node:crypto";

/** Seeded chance, so that the same plan gives the same sample. */
export class Dice {
  private block = Buffer.alloc(0);
  private offset = 0;
  private blocks = 0;

  constructor(private readonly seed: string) {}

  /** From 0 up to, not including, `limit`. */
  below(limit: number): number {
    if (this.offset === this.block.length) {
      this.block = createHash("sha512")
        .update(`${this.seed} ${this.blocks++}`)
        .digest();
      this.offset = 0;
    }
    this.offset += 4;
    return this.block.readUInt32BE(this.offset - 4) % limit;
  }

  percent(chance: number): boolean {
    return this.below(100) < chance;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)] as Item;
  }
}
