import { Refusal } from "@yacht-charter/rules";

/** How one of several requests in a transaction ended. */
export type Outcome<Reply> = Reply | Refusal;

export function outcomeOf<Reply>(attempt: () => Reply): Outcome<Reply> {
  try {
    return attempt();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

export function replyOf<Reply>(outcome: Outcome<Reply>): Reply {
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
