import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { NO_TELEMETRY, rootDir } from "./lib/run.mjs";
import { installAndBuild } from "./lib/workspace.mjs";

/** This machine's address on the local network, passing over the usual virtual adapters. */
function localAddress() {
  return Object.entries(networkInterfaces())
    .filter(
      ([name]) => !/^(br-|docker|tun|utun|v[eE]th|virbr|vmnet)/.test(name),
    )
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

await installAndBuild();

const { env } = process;
const expoArguments = process.argv.splice(2);
if (existsSync(".env")) process.loadEnvFile();
env.PORT ||= "3000";
env.HOST ||= "0.0.0.0";
env.PUBLIC_URL ||= `http://${localAddress() ?? "localhost"}:${env.PORT}`;
console.log(
  "The server is open to this network. Scan the code below with a phone that has Expo Go and is on the same Wi-Fi.",
);
await import("../bin/yacht-charter.js");

// Not through pnpm, which would leave Expo running when it is told to stop.
const expo = spawn(
  join("node_modules", ".bin", "expo"),
  ["start", ...expoArguments],
  {
    cwd: join(rootDir, "apps/mobile"),
    // The app looks for its server on the machine that it was loaded from, at SERVER_PORT.
    env: { ...env, ...NO_TELEMETRY, SERVER_PORT: env.PORT },
    shell: process.platform === "win32",
    stdio: "inherit",
  },
);
// Expo reads the keyboard, so Ctrl-C reaches only it.
expo.once("exit", () => process.emit("SIGINT"));
process.once("exit", () => expo.kill());
