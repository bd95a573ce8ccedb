import compression from "compression";
import type { RequestHandler } from "express";

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/** A phone on a weak signal gains much from compression. A caller on this machine only pays for it. */
export function compressReplies(): RequestHandler {
  const compress = compression();
  return (request, response, next) =>
    LOOPBACK.test(request.ip ?? "")
      ? next()
      : compress(request, response, next);
}
