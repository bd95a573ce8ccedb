import { ApiError, OfflineError } from "@yacht-charter/client";
import { Refusal } from "@yacht-charter/rules";
import { common } from "../strings/common";

/** Words for the user. Only a refusal's own message is fit to show. */
export function messageOf(error: unknown): string {
  if (typeof error === "string") return error;
  if (error instanceof OfflineError) return common.noAnswer;
  return error instanceof Refusal ? error.message : common.unexpected;
}

/** The record no longer exists for this user, so a cached copy must not be shown. */
export function isGone(error: unknown): boolean {
  return error instanceof ApiError && [403, 404].includes(error.status);
}
