import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parseEnv } from "node:util";
import { precompress } from "./precompress.mjs";
import { rootDir, step } from "./run.mjs";

/** npm passes a signal only to the shell between it and this process, which would die and leave a server running. */
function endWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, "SIGTERM");
  }, 250).unref();
}

/** pnpm keeps a copy of the lockfile that it last installed from. */
function isInstalled() {
  const installed = join(rootDir, "node_modules/.pnpm/lock.yaml");
  return (
    existsSync(installed) &&
    readFileSync(installed).equals(
      readFileSync(join(rootDir, "pnpm-lock.yaml")),
    )
  );
}

/** The one setting in .env that is built into the web app. The rest must not reach tests or the demo. */
function appSettings() {
  const file = join(rootDir, ".env");
  const saved = existsSync(file) ? parseEnv(readFileSync(file, "utf8")) : {};
  return { SENTRY_DSN: process.env.SENTRY_DSN ?? saved.SENTRY_DSN };
}

/** Installs and builds whatever is missing or stale. It needs nothing but Node and npm. */
export async function installAndBuild() {
  endWithNpm();
  if (!isInstalled())
    await step("Installing dependencies", [
      "install",
      "--frozen-lockfile",
      // The build needs the development tools even where NODE_ENV is production.
      "--prod=false",
      "--config.confirmModulesPurge=false",
    ]);
  const firstTime = !existsSync(join(rootDir, "apps/mobile/dist"));
  await step(
    firstTime
      ? "Building the server and the app (a minute or two, the first time)"
      : "Building what has changed",
    ["turbo", "run", "build", "--output-logs=errors-only"],
    appSettings(),
  );
  await precompress(join(rootDir, "apps/mobile/dist"));
}

/** Loads TypeScript into this process, so that a program gets the arguments and the signals. */
export async function importTypeScript(path) {
  await import("tsx/esm");
  return import(new URL(`../../${path}`, import.meta.url).href);
}
