import type { PlainDate } from "../dates.ts";
import { negate } from "../money.ts";
import type { Payout } from "../records/agent.ts";
import { invalidField, Refusal } from "../refusal.ts";
import type { Occasion } from "./ledger.ts";

export function checkNotInFuture(date: PlainDate, { today }: Occasion): void {
  if (date > today)
    throw invalidField("date", "The date cannot be in the future.");
}

export function checkReversible(
  entry: Pick<Payout, "reversed" | "reversesId">,
): void {
  if (entry.reversed)
    throw new Refusal("wrong_status", "This entry is already reversed.");
  if (entry.reversesId)
    throw new Refusal(
      "wrong_status",
      "A reversal cannot be reversed. Record the entry again.",
    );
}

export function newPayout(
  particulars: Pick<Payout, "agentLinkId" | "amount" | "date"> &
    Partial<Payout>,
  occasion: Occasion,
): Payout {
  checkNotInFuture(particulars.date, occasion);
  return {
    id: occasion.newId(),
    companyId: occasion.company.id,
    reference: "",
    bookingId: null,
    paymentId: null,
    reversesId: null,
    reversed: false,
    reason: "",
    recordedBy: occasion.by,
    createdAt: occasion.now,
    ...particulars,
  };
}

/** Both entries stay: the payout, marked as reversed, and its opposite. */
export function reversePayout(
  payout: Payout,
  reason: string,
  occasion: Occasion,
): [Payout, Payout] {
  checkReversible(payout);
  const { agentLinkId, bookingId, paymentId, reference } = payout;
  const reversal = newPayout(
    {
      agentLinkId,
      bookingId,
      paymentId,
      reference,
      amount: negate(payout.amount),
      date: occasion.today,
      reversesId: payout.id,
      reason,
    },
    occasion,
  );
  return [{ ...payout, reversed: true }, reversal];
}
