import { runPnpm } from "./lib/run.mjs";
import { findMissingTools } from "./lib/test-tools.mjs";
import { installAndBuild } from "./lib/workspace.mjs";

const AT_A_TIME = 2;

const inFolder = (folder, ...args) => ["--dir", folder, "run", ...args];

// Longest first, so that both lanes end together.
const CHECKS = [
  {
    name: "browser tests",
    args: inFolder("tests", "test:browser"),
    needs: "chromium",
  },
  { name: "server tests", args: inFolder("apps/server", "test") },
  { name: "native screens", args: inFolder("apps/mobile", "test") },
  {
    name: "iOS and Android bundles",
    args: inFolder("apps/mobile", "build:native"),
  },
  { name: "fault tests", args: inFolder("tests", "test:faults") },
  { name: "lint and format", args: ["run", "lint"] },
  {
    name: "types",
    args: [
      "turbo",
      "run",
      "typecheck",
      "--concurrency=1",
      "--output-logs=errors-only",
    ],
  },
  {
    name: "package tests",
    args: [
      "--filter",
      "./packages/*",
      "--workspace-concurrency=1",
      "--no-bail",
      "run",
      "test",
    ],
  },
];

await installAndBuild();

const missing = await findMissingTools();
if (process.env.CI && missing.length > 0) {
  for (const { message } of missing) console.error(message);
  console.error("Under CI nothing may be left out.");
  process.exit(1);
}

const words = process.argv.slice(2);
const waiting = CHECKS.filter(
  ({ name, needs }) =>
    !missing.some(({ tool }) => tool === needs) &&
    (words.length === 0 || words.some((word) => name.includes(word))),
);
if (waiting.length === 0) {
  console.error(`Name one of: ${CHECKS.map(({ name }) => name).join(", ")}.`);
  process.exit(1);
}

const results = [];
async function work() {
  for (let check; (check = waiting.shift());) {
    console.log(`Starting the ${check.name}`);
    const result = await runPnpm(check.args);
    console.log(`\n===== ${check.name} =====\n${result.output}`);
    results.push({ ...check, ...result });
  }
}
await Promise.all(Array.from({ length: AT_A_TIME }, work));

for (const { ok, name, seconds } of results)
  console.log(`${ok ? "ok    " : "FAILED"} ${name} (${seconds} s)`);
for (const { message } of missing) console.log(`\n${message}`);
const failed = results.filter(({ ok }) => !ok).length;
console.log(`\nSuites: ${results.length - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
