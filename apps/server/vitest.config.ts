import { defineConfig } from "vitest/config";
import { findPostgres } from "../../packages/test-kit/src/postgres.ts";

const withPostgres = Boolean(
  process.env.CI || process.env.TEST_DATABASE_URL || findPostgres(),
);

function project(name: string, databaseSetup: string, exclude: string) {
  return {
    test: {
      name,
      include: ["test/**/*.test.ts"],
      exclude: [exclude],
      globalSetup: ["test/support/build-workers.ts", databaseSetup],
      setupFiles: ["test/support/keep-pglite-compiled.ts"],
      isolate: false,
      testTimeout: 120_000,
      hookTimeout: 120_000,
    },
  };
}

// Every test runs on both databases, except those that only one of them can show.
const embedded = project(
  "embedded",
  "test/support/prepare-embedded.ts",
  "test/races/**",
);
const postgres = project(
  "postgres",
  "test/support/start-postgres.ts",
  "test/operations/embedded-engine.test.ts",
);

export default defineConfig({
  test: { projects: withPostgres ? [embedded, postgres] : [embedded] },
});
