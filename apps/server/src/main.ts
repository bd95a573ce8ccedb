import { runCommand } from "./cli/run-command.ts";
import { StartupError } from "./common/startup-error.ts";

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
