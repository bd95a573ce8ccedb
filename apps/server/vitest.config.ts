import { defineConfig } from "vitest/config";
import { findPostgres } from "../../packages/test-kit/src/postgres.ts";

const withPostgres = Boolean(
  process.env.CI || process.env.TEST_DATABASE_URL || findPostgres(),
);

// Every test runs on both databases. Races need more than the embedded database's one connection.
const embedded = { name: "embedded", exclude: ["test/races/**"] };
const postgres = {
  name: "postgres",
  globalSetup: ["test/support/start-postgres.ts"],
};

export default defineConfig({
  test: {
    globalSetup: ["test/build-workers.ts"],
    projects: (withPostgres ? [embedded, postgres] : [embedded]).map(
      (project) => ({
        test: {
          include: ["test/**/*.test.ts"],
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          ...project,
        },
      }),
    ),
  },
});
