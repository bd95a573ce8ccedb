import { once } from "node:events";
import { parseArgs } from "node:util";
import { spawnPnpm } from "./lib/run.mjs";
import { installAndBuild } from "./lib/workspace.mjs";

// The long form of the fault tests that `npm test` runs in short.
const { values } = parseArgs({
  options: {
    operations: { type: "string", default: "100000" },
    kills: { type: "string", default: "50" },
    restarts: { type: "string", default: "10" },
    seed: { type: "string", default: "1" },
  },
});

await installAndBuild();
const tests = spawnPnpm(["--dir", "tests", "run", "test:faults"], {
  env: { FAULT_SCALE: JSON.stringify(values) },
  stdio: "inherit",
});
[process.exitCode] = await once(tests, "exit");
