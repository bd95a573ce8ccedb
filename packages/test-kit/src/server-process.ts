import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const BIN = fileURLToPath(
  new URL("../../../bin/yacht-charter.js", import.meta.url),
);
const READY = /ready at (http:\S+)\/app\//;

type Environment = Record<string, string | undefined>;

export interface ServerProcess {
  url: string;
  pid: number;
  dataDir: string;
  /** All that it has printed, on both streams. */
  output(): string;
  /** Stops it as Ctrl-C does, and removes the data folder unless `DATA_DIR` was given. */
  stop(): Promise<void>;
  /** As kill -9. The data stays. */
  kill(): Promise<void>;
}

interface Launched {
  child: ChildProcess;
  output(): string;
  exitCode: Promise<number | null>;
}

/** Only the given settings count: the developer's own, and their .env, could name a real database. */
function launch(
  bin: string,
  args: string[],
  settings: Environment,
  cwd: string,
): Launched {
  const { PATH, SYSTEMROOT, NODE_OPTIONS } = process.env;
  const child = spawn(process.execPath, [bin, ...args], {
    cwd,
    env: { PATH, SYSTEMROOT, NODE_OPTIONS, PORT: "0", ...settings },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding("utf8").on("data", (text: string) => (output += text));

  const abandon = (): boolean => child.kill("SIGKILL");
  process.setMaxListeners(process.getMaxListeners() + 1).once("exit", abandon);
  const exitCode = once(child, "close").then(([code]) => {
    process.off("exit", abandon);
    return code as number | null;
  });
  return { child, output: () => output, exitCode };
}

const scratchFolder = (): Promise<string> =>
  mkdtemp(join(tmpdir(), "yacht-charter-server-"));

/** Starts the built server on a free port, and waits until it is ready. Rejects with its output if it ends first. */
export async function startServerProcess(
  settings: Environment = {},
  bin = BIN,
): Promise<ServerProcess> {
  const scratch = await scratchFolder();
  const dataDir = settings.DATA_DIR ?? join(scratch, "data");
  const { child, output, exitCode } = launch(
    bin,
    [],
    { ...settings, DATA_DIR: dataDir },
    scratch,
  );
  const end = async (signal: NodeJS.Signals): Promise<void> => {
    child.kill(signal);
    await exitCode;
    if (signal === "SIGINT" || settings.DATA_DIR || settings.DATABASE_URL)
      await rm(scratch, { recursive: true, force: true });
  };

  const url = await new Promise<string | undefined>((resolve) => {
    child.stdout?.on("data", function look() {
      const address = READY.exec(output())?.[1];
      if (!address) return;
      child.stdout?.off("data", look);
      resolve(address);
    });
    void exitCode.then(() => resolve(undefined));
  });
  if (!url) {
    await end("SIGINT");
    throw new Error(`The server did not start:\n${output()}`);
  }
  return {
    url,
    pid: child.pid!,
    dataDir,
    output,
    stop: () => end("SIGINT"),
    kill: () => end("SIGKILL"),
  };
}

/** Runs `yacht-charter` with arguments, to its end. */
export async function runCommand(
  args: string[],
  settings: Environment = {},
): Promise<{ exitCode: number | null; output: string }> {
  const scratch = await scratchFolder();
  const launched = launch(BIN, args, settings, scratch);
  const exitCode = await launched.exitCode;
  await rm(scratch, { recursive: true });
  return { exitCode, output: launched.output() };
}
