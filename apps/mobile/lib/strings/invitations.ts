import { EMAIL_NOT_SENT } from "@yacht-charter/protocol";
import { INVITATION_DAYS, type Delivery } from "@yacht-charter/rules";
import type { Question } from "../overlays";

/** For agents and members alike. */
export const invitingText = {
  email: "Email",
  emailHint: `They sign in with this address within ${INVITATION_DAYS} days.`,
  send: "Send invitation",
  sendAgain: "Send invitation again",
  withdrawal: {
    label: "Withdraw invitation",
    ask: (invited: string): Question => ({
      title: `Withdraw the invitation to ${invited}?`,
      confirmLabel: "Withdraw",
      danger: true,
    }),
    done: "Invitation withdrawn",
  },
  delivered: {
    email: (email) => `Invitation sent to ${email}`,
    terminal: (email) =>
      `${email} is invited. This server sends no mail, so tell them to sign in.`,
    failed: (email) =>
      `${EMAIL_NOT_SENT} ${email} is invited and can already sign in.`,
  } satisfies Record<Delivery, (email: string) => string>,
};
