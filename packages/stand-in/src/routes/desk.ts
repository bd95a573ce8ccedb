import type { Handlers } from "../handler.ts";

export const deskHandlers: Handlers = {};
