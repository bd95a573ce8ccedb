import { defineConfig } from "vitest/config";

const MINUTE = 60_000;
const long = Boolean(process.env.FAULT_SCALE);

export default defineConfig({
  test: {
    testTimeout: long ? 60 * MINUTE : 4 * MINUTE,
    hookTimeout: 2 * MINUTE,
    maxWorkers: 2,
    reporters: ["verbose"],
    expect: { poll: { timeout: MINUTE } },
  },
});
