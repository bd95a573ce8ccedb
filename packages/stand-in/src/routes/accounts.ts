import { limits } from "@yacht-charter/protocol";
import { addHours, Refusal } from "@yacht-charter/rules";
import { holderOf, issueTokens, userByEmail } from "../access.ts";
import type { Handlers } from "../handler.ts";
import { acceptInvitations } from "../invitations.ts";

const CODE_HOURS = 10 / 60;

export const accountHandlers: Handlers = {
  requestCode({ body: { email } }, { store }) {
    const code = store.newId().slice(-6);
    const expiresAt = addHours(store.now(), CODE_HOURS);
    store.codes.set(email, { code, expiresAt, tries: 0 });
    store.sendMail({ to: email, subject: `${code} is your sign-in code` });
    return { delivery: "email" };
  },

  verifyCode({ body: { email, code } }, call) {
    const { store } = call;
    const sent = store.codes.get(email);
    const valid =
      sent &&
      sent.tries++ < limits.triesPerCode &&
      sent.expiresAt > store.now() &&
      sent.code === code;
    if (!valid)
      throw new Refusal("unauthorized", "This code is wrong or has expired.");
    store.codes.delete(email);
    const user = userByEmail(store, email);
    acceptInvitations(call, user);
    return issueTokens(store, user);
  },

  refreshTokens({ body: { refreshToken } }, { store }) {
    const user = holderOf(store, refreshToken, store.refreshTokens);
    return issueTokens(store, user, refreshToken);
  },

  signOut({ body }, { store }) {
    store.refreshTokens.delete(body.refreshToken);
  },

  getMe(_, call) {
    const { store, user } = call;
    acceptInvitations(call, user);
    const companies = store
      .seatsOf(user)
      .map(({ tenant, role, agentLinkId }) => {
        const { id, name, currency, timeZone } = tenant.company;
        return { id, name, role, currency, timeZone, agentLinkId };
      })
      .sort((a, b) => Number(a.role === "agent") - Number(b.role === "agent"));
    return { ...user, companies };
  },
};
