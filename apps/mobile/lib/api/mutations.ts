import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import {
  ApiError,
  type CallRequest,
  type CallResult,
} from "@yacht-charter/client";
import { routes, type RouteName } from "@yacht-charter/protocol";
import { getRandomBytes } from "expo-crypto";
import { useRef } from "react";
import { useScope, type Scope } from "../session/hooks";
import { callApi } from "./client";
import { apiQuery, refreshCompanyData, type ApiRequest } from "./queries";
import { queryClient } from "./query-client";

const REPLIES_WITH_BOOKING: RouteName[] = [
  "createBooking",
  "editBooking",
  "confirmBooking",
  "cancelBooking",
];

/** Browsers offer `randomUUID` only over HTTPS, and an office server may have none. */
const newKey = (): string =>
  Array.from(getRandomBytes(16), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");

/** Where the reply is the record itself, its screen shows the change without another round trip. */
function keepReply(scope: Scope, name: RouteName, reply: unknown): void {
  if (name === "updateCompany")
    queryClient.setQueryData(apiQuery(scope, "getCompany").queryKey, reply);
  if (!REPLIES_WITH_BOOKING.includes(name)) return;
  const { id } = reply as { id: string };
  queryClient.setQueryData(
    apiQuery(scope, "getBooking", { params: { id } }).queryKey,
    reply,
  );
}

/**
 * A call that the user asks for: a write or a download. It is never queued or repeated by itself.
 * Its idempotency key lasts until it succeeds, so trying again after a timeout cannot save twice.
 */
export function useApiMutation<Name extends RouteName>(
  name: Name,
): UseMutationResult<CallResult<Name>, Error, ApiRequest<Name>> {
  const current = useScope();
  const key = useRef<string | null>(null);
  const writes = routes[name].method !== "GET";
  return useMutation({
    async mutationFn(request) {
      const scope = {
        ...current,
        companyId: request.companyId ?? current.companyId,
      };
      if (writes) key.current ??= newKey();
      try {
        const reply = await callApi(name, {
          ...request,
          companyId: scope.companyId,
          idempotencyKey: key.current ?? undefined,
        } as CallRequest<Name>);
        key.current = null;
        keepReply(scope, name, reply);
        if (writes) void refreshCompanyData(scope);
        return reply;
      } catch (error) {
        // A conflict shows that what is on screen is out of date.
        if (error instanceof ApiError && error.status === 409)
          void refreshCompanyData(scope);
        throw error;
      }
    },
  });
}
