import { installAndBuild } from "./lib/workspace.mjs";

// pnpm runs this after a developer's install. npm runs it before it packs the
// product, which it also does to install from a git address.
if (process.env.npm_config_user_agent?.startsWith("pnpm/")) {
  const { default: installGitHooks } = await import("husky");
  installGitHooks();
} else {
  await installAndBuild();
}
