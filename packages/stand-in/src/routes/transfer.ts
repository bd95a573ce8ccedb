import type { Handlers } from "../handler.ts";

export const transferHandlers: Handlers = {};
