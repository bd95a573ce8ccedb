import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { Router } from "express";
import sirv from "sirv";
import { webAppDir } from "../../paths.ts";

/** Expo puts a hash of their content in these files' names. */
const HASHED = /^\/(_expo|assets)\//;

/** Serves the app's web build. Any address that is not a file is a screen, which the page routes itself. */
export function webApp(): Router {
  const router = Router();
  const pageFile = join(webAppDir, "index.html");
  if (!existsSync(pageFile))
    return router.use((_request, response) => {
      response
        .status(503)
        .type("text")
        .send("The web app is not built yet. Run: npm run build");
    });

  const page = readFileSync(pageFile);
  const files = sirv(webAppDir, {
    brotli: true,
    gzip: true,
    // The paths of fonts and icons lead through ".pnpm".
    dotfiles: true,
    setHeaders: (response, path) =>
      response.setHeader(
        "Cache-Control",
        HASHED.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
      ),
  });
  return router.use((request, response, next) => {
    if (request.method !== "GET" && request.method !== "HEAD") return next();
    files(request, response, () => {
      if (HASHED.test(request.path)) return next();
      response.type("html").set("Cache-Control", "no-cache").send(page);
    });
  });
}
