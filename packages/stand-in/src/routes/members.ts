import { forOperators, wholeList } from "@yacht-charter/protocol";
import {
  changeMemberRole,
  checkCompanyName,
  checkOwnerRemains,
  inviteMember,
  memberIn,
  orderedMembers,
  put,
} from "@yacht-charter/rules";
import type { Handlers, UserCall } from "../handler.ts";
import { sendInvitation } from "../invitations.ts";
import type { Tenant } from "../store.ts";

const accessChanged = forOperators({ type: "access.changed" });

/** Takes a user out of every one of these companies, or out of none. */
function leave({ user, live }: UserCall, tenants: Tenant[]): void {
  for (const { members, company } of tenants) {
    const member = members.find(({ userId }) => userId === user.id);
    if (member) checkOwnerRemains(members, member, company);
  }
  for (const tenant of tenants) {
    tenant.members = tenant.members.filter(({ userId }) => userId !== user.id);
    tenant.agentLinks = tenant.agentLinks.map((link) =>
      link.agentUserId === user.id ? { ...link, status: "revoked" } : link,
    );
    live.announce(tenant, [accessChanged]);
  }
}

export const memberHandlers: Handlers = {
  listMembers: (_, { tenant }) => wholeList(orderedMembers(tenant.members)),

  inviteMember({ body }, call) {
    const { tenant } = call;
    const member = inviteMember(tenant.members, body, call.occasion);
    tenant.members = put(tenant.members, member);
    call.announce(accessChanged);
    return { ...member, delivery: sendInvitation(call, member.email) };
  },

  changeMemberRole({ params, body }, { tenant, announce }) {
    const { members, company } = tenant;
    const member = changeMemberRole(members, params.id, body.role, company);
    tenant.members = put(members, member);
    announce(accessChanged);
    return member;
  },

  removeMember({ params }, { tenant, announce }) {
    const member = memberIn(tenant.members, params.id);
    checkOwnerRemains(tenant.members, member, tenant.company);
    tenant.members = tenant.members.filter((other) => other !== member);
    announce(accessChanged);
  },

  leaveCompany: (_, call) => leave(call, [call.tenant]),

  deleteCompany({ query }, { store, tenant, announce }) {
    checkCompanyName(tenant.company, query.name);
    store.tenants = store.tenants.filter((other) => other !== tenant);
    announce(accessChanged);
  },

  deleteAccount(_, call) {
    const { store, user } = call;
    leave(
      call,
      store.seatsOf(user).map(({ tenant }) => tenant),
    );
    store.users = store.users.filter((other) => other !== user);
  },
};
