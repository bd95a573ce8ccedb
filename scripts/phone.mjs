import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { rootDir, spawnPnpm } from "./lib/run.mjs";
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

// The app looks for its server on the machine that it was loaded from, at SERVER_PORT.
const expo = spawnPnpm(["exec", "expo", "start", ...expoArguments], {
  cwd: join(rootDir, "apps/mobile"),
  env: { SERVER_PORT: env.PORT },
  stdio: "inherit",
});
// Expo reads the keyboard, so Ctrl-C reaches only it.
expo.once("exit", () => process.emit("SIGINT"));
process.once("exit", () => expo.kill());
