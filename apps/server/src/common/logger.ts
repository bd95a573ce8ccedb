import { pino } from "pino";

/** Never give it tokens, bodies or client data. */
export const logger = pino({ base: null });
