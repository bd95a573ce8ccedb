import type { Handlers } from "../handler.ts";
import { accountHandlers } from "./accounts.ts";
import { agentHandlers } from "./agents.ts";
import { bookingHandlers } from "./bookings.ts";
import { clientHandlers } from "./clients.ts";
import { companyHandlers } from "./companies.ts";
import { deskHandlers } from "./desk.ts";
import { documentHandlers } from "./documents.ts";
import { invoicingHandlers } from "./invoicing.ts";
import { memberHandlers } from "./members.ts";
import { transferHandlers } from "./transfer.ts";
import { yachtHandlers } from "./yachts.ts";

export const handlers: Handlers = {
  getHealth: () => ({
    status: "ok",
    version: "stand-in",
    database: "embedded",
  }),
  ...accountHandlers,
  ...agentHandlers,
  ...bookingHandlers,
  ...clientHandlers,
  ...companyHandlers,
  ...deskHandlers,
  ...documentHandlers,
  ...invoicingHandlers,
  ...memberHandlers,
  ...transferHandlers,
  ...yachtHandlers,
};
