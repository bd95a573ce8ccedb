import type { Handlers } from "../handler.ts";

export const agentHandlers: Handlers = {};
