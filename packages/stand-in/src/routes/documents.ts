import type { Handlers } from "../handler.ts";

export const documentHandlers: Handlers = {};
