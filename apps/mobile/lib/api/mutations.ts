import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import {
  ApiError,
  type CallRequest,
  type CallResult,
} from "@yacht-charter/client";
import {
  routes,
  type BookingSummary,
  type RouteName,
} from "@yacht-charter/protocol";
import { useState } from "react";
import { useScope, type Scope } from "../session/hooks";
import { ownChanges, type Change } from "../sync/changes";
import { callApi } from "./client";
import { apiQuery, type ApiRequest } from "./queries";
import { queryClient } from "./query-client";
import { WriteKey } from "./write-key";

const REPLIES_WITH_BOOKING: RouteName[] = [
  "createBooking",
  "editBooking",
  "confirmBooking",
  "cancelBooking",
];

/** A write that only sets values can be repeated as it is, and a key would refuse the change after it. */
const needsKey = (name: RouteName): boolean =>
  name === "editBooking" || ["POST", "DELETE"].includes(routes[name].method);

/** Keeps a reply that is the record itself, so that its screen needs no round trip, and says what else changed. */
function absorbReply(scope: Scope, name: RouteName, reply: unknown): Change {
  if (name === "updateCompany")
    queryClient.setQueryData(apiQuery(scope, "getCompany").queryKey, reply);
  const after = REPLIES_WITH_BOOKING.includes(name)
    ? (reply as BookingSummary)
    : undefined;
  const id = after?.id ?? (reply as { bookingId?: string } | null)?.bookingId;
  if (!id) return "anything";

  const { queryKey } = apiQuery(scope, "getBooking", { params: { id } });
  const before =
    name === "createBooking"
      ? after
      : queryClient.getQueryData<BookingSummary>(queryKey);
  if (after) queryClient.setQueryData(queryKey, after);
  return before
    ? { bookingId: id, stays: [before, after ?? before] }
    : "anything";
}

/**
 * A call that the user asks for: a write or a download. It is never queued or repeated by itself,
 * and trying again after a timeout cannot save twice.
 */
export function useApiMutation<Name extends RouteName>(
  name: Name,
): UseMutationResult<CallResult<Name>, Error, ApiRequest<Name>> {
  const { userId, companyId: currentId } = useScope();
  const [key] = useState(() => new WriteKey());
  return useMutation({
    async mutationFn(request) {
      const companyId = request.companyId ?? currentId;
      const scope = { userId, companyId };
      const call = (idempotencyKey?: string): Promise<CallResult<Name>> =>
        callApi(name, {
          ...request,
          companyId,
          idempotencyKey,
        } as CallRequest<Name>);
      if (routes[name].method === "GET") return call();

      try {
        const reply = await (needsKey(name)
          ? key.send(scope, name, request, call)
          : call());
        ownChanges.set({ companyId, change: absorbReply(scope, name, reply) });
        return reply;
      } catch (error) {
        // A conflict shows that what is on screen is out of date.
        if (error instanceof ApiError && error.status === 409)
          ownChanges.set({ companyId, change: "anything" });
        throw error;
      }
    },
  });
}
