import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { newest } from "@yacht-charter/rules";
import { startMailbox } from "@yacht-charter/test-kit/mailbox";
import { newOperator, type Site } from "@yacht-charter/test-kit/people";
import { startServerProcess } from "@yacht-charter/test-kit/server-process";
import manifest from "../../package.json" with { type: "json" };

// Installs the product with plain npm into an empty folder, both ways, and books a yacht with it.
// The git address installs the last commit, not uncommitted changes.

const checkout = fileURLToPath(new URL("../..", import.meta.url));
const { name, version } = manifest;
const scratch = await mkdtemp(join(tmpdir(), "yacht-charter-install-"));

async function run(cwd: string, program: string, ...args: string[]) {
  const { stdout } = await promisify(execFile)(program, args, { cwd });
  return stdout.trim();
}

async function checkWebApp(url: string) {
  const page = await (await fetch(url)).text();
  const scriptPath = /<script src="([^"]+)"/.exec(page)?.[1];
  assert.ok(scriptPath, "The web app's page has no script.");
  const script = await (await fetch(url + scriptPath)).text();
  const assets = script.match(/\/app\/assets\/[^"]+\.(ttf|png)/g) ?? [];
  assert.ok(assets.length > 0, "The web app names no fonts.");
  for (const asset of assets)
    assert.equal(
      (await fetch(url + asset, { method: "HEAD" })).status,
      200,
      asset,
    );
}

async function checkBooking(site: Site) {
  const owner = await newOperator(site);
  const booking = await owner.book(await owner.addYacht());
  const { id, amount } = newest(booking.invoices);
  assert.equal(amount, 4500);
  const pdf = await owner.api.call("getInvoicePdf", { params: { id } });
  assert.equal(Buffer.from(pdf.bytes.subarray(0, 5)).toString(), "%PDF-");
}

async function checkInstall(origin: string, source: string) {
  console.log(`Installing from the ${origin}`);
  const folder = join(scratch, origin);
  await mkdir(folder);
  await run(folder, "npm", "install", "--prefix", folder, source);

  const bin = join(folder, "node_modules/.bin/yacht-charter");
  assert.equal(await run(folder, bin, "--version"), version);
  assert.match(await run(folder, bin, "--help"), /backup FILE/);

  const mailbox = await startMailbox();
  const server = await startServerProcess({ SMTP_URL: mailbox.url }, bin);
  try {
    await checkWebApp(server.url);
    await checkBooking({ url: server.url, mailbox });
  } finally {
    await Promise.all([server.stop(), mailbox.stop()]);
  }
  console.log("It serves the app, books a yacht and prints the invoice.");
}

try {
  await run(checkout, "npm", "pack", "--pack-destination", scratch);
  await checkInstall("tarball", join(scratch, `${name}-${version}.tgz`));
  await checkInstall("repository", `git+${pathToFileURL(checkout)}`);
} finally {
  await rm(scratch, { recursive: true });
}
