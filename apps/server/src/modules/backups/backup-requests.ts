import { randomUUID } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import { readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { isFolderInUse } from "../../common/database/embedded/folder-lock.ts";
import { StartupError } from "../../common/startup-error.ts";
import { writePrivateFile } from "./backup-file.ts";

// Only one process can open the embedded database. While a server has it, the
// backup command leaves a request in the data folder and the server answers beside it.

const REQUEST = ".backup-request";
const answerTo = (request: string): string => `${request}.answer`;

export async function answerBackupRequests(
  dataDir: string,
  writeBackup: (file: string) => Promise<void>,
): Promise<void> {
  for (const name of await readdir(dataDir)) {
    if (!name.endsWith(REQUEST)) continue;
    const request = join(dataDir, name);
    await writeBackup(answerTo(request)).finally(() =>
      rm(request, { force: true }),
    );
  }
}

export async function requestBackup(
  dataDir: string,
  file: string,
): Promise<void> {
  const request = join(dataDir, randomUUID() + REQUEST);
  const answer = answerTo(request);
  try {
    await writeFile(request, "");
    while (existsSync(request) && isFolderInUse(dataDir)) await sleep(250);
    if (!existsSync(answer))
      throw new StartupError(
        "The running server made no backup. Its log says why.",
      );
    await writePrivateFile(file, createReadStream(answer));
  } finally {
    await Promise.all(
      [request, answer].map((path) => rm(path, { force: true })),
    );
  }
}
