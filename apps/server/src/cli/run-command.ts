import { readSettings } from "../common/settings.ts";
import { StartupError } from "../common/startup-error.ts";
import { VERSION } from "../version.ts";
import { backUp, restore } from "./backup-commands.ts";
import { HELP } from "./help.ts";
import { serve } from "./serve.ts";

export async function runCommand(args: string[]): Promise<void> {
  const has = (...flags: string[]): boolean =>
    flags.some((flag) => args.includes(flag));
  if (has("--help", "-h")) return console.log(HELP);
  if (has("--version", "-v")) return console.log(VERSION);

  const [command, file, ...more] = args;
  if (command === undefined) return serve(readSettings(process.env));
  if (command !== "backup" && command !== "restore")
    throw new StartupError(
      `"${command}" is not a command. See: yacht-charter --help`,
    );
  if (!file || more.length > 0)
    throw new StartupError(`Name one file: yacht-charter ${command} FILE`);
  const run = command === "backup" ? backUp : restore;
  await run(readSettings(process.env), file);
}
