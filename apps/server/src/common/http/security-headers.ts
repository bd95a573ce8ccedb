import type { RequestHandler } from "express";
import helmet from "helmet";
import type { Settings } from "../settings.ts";

// No reply carries a CORS header, so a page on another origin can read nothing.

/** On plain HTTP, as on an office network, a browser warns about these headers or cannot follow them. */
function httpsOnly({ PUBLIC_URL }: Settings) {
  const secure = PUBLIC_URL?.startsWith("https:") ?? false;
  return {
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    strictTransportSecurity: secure && { includeSubDomains: false },
  };
}

export function webAppHeaders(settings: Settings): RequestHandler {
  const { SENTRY_DSN } = settings;
  return helmet({
    ...httpsOnly(settings),
    xFrameOptions: { action: "deny" },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        // A PDF opens from a blob, in a tab that inherits this policy.
        objectSrc: ["blob:"],
        frameSrc: ["blob:"],
        connectSrc: [
          "'self'",
          "blob:",
          "data:",
          ...(SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : []),
        ],
      },
    },
  });
}

/** Data is never a page, so it gets the few headers that matter to data and no more bytes than that. */
export function apiHeaders(settings: Settings): RequestHandler {
  const headers = new Map([
    ["Cache-Control", "no-store"],
    ["Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'"],
    ["X-Content-Type-Options", "nosniff"],
  ]);
  if (httpsOnly(settings).strictTransportSecurity)
    headers.set("Strict-Transport-Security", "max-age=31536000");
  return (_request, response, next) => {
    response.setHeaders(headers);
    next();
  };
}
