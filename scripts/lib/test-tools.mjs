import { spawnSync } from "node:child_process";
import { importTypeScript } from "./workspace.mjs";

/** The programs that some tests need and npm cannot bring, each with what is left out without it. */
export async function findMissingTools() {
  const { findPostgres } = await importTypeScript(
    "packages/test-kit/src/postgres.ts",
  );
  const { default: playwright } = await importTypeScript(
    "tests/playwright.config.ts",
  );
  return [
    !playwright.use.launchOptions.executablePath && {
      tool: "chromium",
      message:
        "Left out: the browser tests. Install Chromium (apt-get install chromium), or set CHROMIUM_PATH to a Chrome.",
    },
    !findPostgres() && {
      tool: "postgres",
      message: `Left out: the fault tests on PostgreSQL${process.env.TEST_DATABASE_URL ? "" : ", the races, and the server tests' second run"}. Install PostgreSQL 15 or later (apt-get install postgresql, or brew install postgresql) with initdb on the PATH.`,
    },
    spawnSync("pdftotext", ["-v"]).error && {
      tool: "poppler",
      message:
        "Left out: the tests that read PDFs back. Install poppler (apt-get install poppler-utils, or brew install poppler).",
    },
  ].filter(Boolean);
}
