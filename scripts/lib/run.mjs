import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const rootDir = fileURLToPath(new URL("../..", import.meta.url));

const { packageManager } = JSON.parse(
  readFileSync(join(rootDir, "package.json"), "utf8"),
);

export const NO_TELEMETRY = {
  DO_NOT_TRACK: "1",
  EXPO_NO_TELEMETRY: "1",
  TURBO_NO_UPDATE_NOTIFIER: "1",
  TURBO_TELEMETRY_DISABLED: "1",
};

/** Starts the workspace's pinned pnpm through npx, so that nobody has to install it. */
export function spawnPnpm(args, { env, ...options } = {}) {
  return spawn("npx", ["--yes", "--prefer-offline", packageManager, ...args], {
    cwd: rootDir,
    // On Windows npx is a batch file.
    shell: process.platform === "win32",
    env: { ...process.env, ...NO_TELEMETRY, ...env },
    ...options,
  });
}

/** Runs pnpm to its end and collects what it printed. */
export async function runPnpm(args, env = {}) {
  const started = Date.now();
  const child = spawnPnpm(args, {
    env: { EXPO_OFFLINE: "1", ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const chunks = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk) => chunks.push(chunk));
  const [code] = await once(child, "close");
  return {
    ok: code === 0,
    output: Buffer.concat(chunks).toString(),
    seconds: Math.round((Date.now() - started) / 1000),
  };
}

/** Runs pnpm behind one line of progress. Its own output appears only if it fails, which ends the script. */
export async function step(label, args, env) {
  process.stderr.write(`${label} `);
  const ticker = setInterval(() => process.stderr.write("."), 2000);
  const { ok, output, seconds } = await runPnpm(args, env);
  clearInterval(ticker);
  console.error(ok ? ` done in ${seconds} s` : ` failed\n\n${output}`);
  if (!ok) process.exit(1);
}
