import type { Handlers } from "../handler.ts";

export const clientHandlers: Handlers = {};
