import { OfflineError } from "@yacht-charter/client";
import { Refusal } from "@yacht-charter/rules";
import { common } from "../strings/common";

/** Words for the user. Only a refusal's own message is fit to show. */
export function messageOf(error: unknown): string {
  if (typeof error === "string") return error;
  if (error instanceof OfflineError) return common.noAnswer;
  return error instanceof Refusal ? error.message : common.unexpected;
}
