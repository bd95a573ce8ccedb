import type { BookingDetail } from "@yacht-charter/protocol";
import { invoiceIn, type Payment } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { Card, KeyValue, SaveButton, Sheet } from "@/components/ui";
import { payment as t, paymentKindLabels } from "@/lib/strings/invoicing";
import { paymentMethodLabels } from "@/lib/strings/labels";
import { useFormat } from "@/lib/use-format";
import { invoiceName } from "./invoice-standing";
import { ReasonSheet } from "./reason-sheet";
import { RecordPaymentSheet } from "./record-payment-sheet";

export interface EntrySheetProps {
  booking: BookingDetail;
  entry: Payment;
  onClose: () => void;
}

/** A payment's particulars. To correct it is to reverse it, then record it again from what was typed. */
export function EntrySheet({
  booking,
  entry,
  onClose,
}: EntrySheetProps): ReactElement {
  const format = useFormat();
  const [step, setStep] = useState<"reverse" | "correct" | "retype">();
  const number = invoiceName(invoiceIn(booking, entry.invoiceId));
  const kind = paymentKindLabels[entry.kind];
  const amount = format.money(entry.amount);

  if (step === "retype")
    return (
      <RecordPaymentSheet
        booking={booking}
        replaces={entry}
        onClose={onClose}
      />
    );
  if (step) {
    const correcting = step === "correct";
    return (
      <ReasonSheet
        route="reversePayment"
        id={entry.id}
        title={t.reverse(kind)}
        subtitle={`${amount} · ${number}`}
        explanation={correcting ? t.correctHint : t.reverseHint}
        reason={correcting ? t.mistyped : ""}
        doneMessage={t.reversedDone(kind)}
        onDone={correcting ? () => setStep("retype") : onClose}
        onClose={onClose}
      />
    );
  }

  const particulars = {
    [t.amount]: amount,
    [t.commissionKept]:
      entry.commissionKept !== 0 && format.money(entry.commissionKept),
    [t.invoice]: number,
    [t.date]: format.date(entry.date),
    [t.method]: paymentMethodLabels[entry.method],
    [t.reference]: entry.reference,
    [t.reason]: entry.reason,
    [t.recordedBy]: entry.recordedBy,
  };
  return (
    <Sheet
      title={kind}
      subtitle={entry.reversed ? t.reversed : undefined}
      onClose={onClose}
      footer={
        !entry.reversed &&
        entry.kind !== "reversal" && (
          <>
            <SaveButton
              variant="secondary"
              label={t.reverse(kind)}
              onPress={() => setStep("reverse")}
            />
            {entry.kind === "payment" && (
              <SaveButton
                label={t.correct}
                onPress={() => setStep("correct")}
              />
            )}
          </>
        )
      }
    >
      <Card>
        {Object.entries(particulars).map(
          ([label, value]) =>
            Boolean(value) && (
              <KeyValue key={label} label={label} value={value} />
            ),
        )}
      </Card>
    </Sheet>
  );
}
