import type { BookingDetail } from "@yacht-charter/protocol";
import { subtract } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { Notice } from "@/components/ui";
import { refund as t } from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { CreditSheet } from "./credit-sheet";
import { invoiceName } from "./invoice-standing";
import { RefundSheet } from "./refund-sheet";

/** Money that is owed back, and money that a cancellation kept, each with the next step toward a refund. */
export function PayingBack({
  booking,
}: {
  booking: BookingDetail;
}): ReactElement {
  const format = useFormat();
  const [step, setStep] = useState<{ task: "credit" | "refund"; id: string }>();
  const { invoices } = booking;
  const invoice = invoices.find(({ id }) => id === step?.id);
  const close = (): void => setStep(undefined);
  const owing = invoices.filter(({ refundDue }) => refundDue > 0);
  // The latest, because a cancellation fee is usually the deposit.
  const keeping = invoices
    .filter(({ paidAmount, refundDue }) => paidAmount > refundDue)
    .at(-1);
  return (
    <>
      {owing.map((each) => (
        <Notice
          key={each.id}
          tone="warning"
          title={t.owedBack(format.money(each.refundDue))}
          message={t.owedBackHint(invoiceName(each))}
          action={{
            label: t.title,
            onPress: () => setStep({ task: "refund", id: each.id }),
          }}
        />
      ))}
      {booking.status === "cancelled" && keeping && (
        <Notice
          title={t.kept(
            format.money(subtract(booking.paidAmount, booking.refundDue)),
          )}
          message={t.keptHint}
          action={{
            label: t.credit(invoiceName(keeping)),
            onPress: () => setStep({ task: "credit", id: keeping.id }),
          }}
        />
      )}
      {invoice && step?.task === "refund" && (
        <RefundSheet invoice={invoice} onClose={close} />
      )}
      {invoice && step?.task === "credit" && (
        <CreditSheet booking={booking} invoice={invoice} onClose={close} />
      )}
    </>
  );
}
