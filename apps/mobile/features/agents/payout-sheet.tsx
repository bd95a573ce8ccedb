import type { PayoutView } from "@yacht-charter/protocol";
import { payoutTitle } from "@yacht-charter/rules";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { Button, Card, KeyValue, SaveButton, Sheet } from "@/components/ui";
import { ReasonSheet } from "@/features/invoicing/reason-sheet";
import { agentsText } from "@/lib/strings/agents";
import { useFormat } from "@/lib/use-format";

const text = agentsText.payout;

/** A payout's particulars, and the way to reverse it. For operators. */
export function PayoutSheet({
  payout,
  onClose,
}: {
  payout: PayoutView;
  onClose: () => void;
}): ReactElement {
  const format = useFormat();
  const [reversing, setReversing] = useState(false);
  const amount = format.money(payout.amount);
  const date = format.date(payout.date);
  const particulars = [
    [text.amount, amount],
    [text.date, date],
    [text.reference, payout.reference],
    [text.recordedBy, payout.recordedBy],
    [text.reason, payout.reason],
  ] as const;

  function openBooking(): void {
    onClose();
    router.push(`/bookings/${payout.bookingId}`);
  }

  if (reversing)
    return (
      <ReasonSheet
        route="reversePayout"
        id={payout.id}
        title={text.reverse}
        subtitle={`${amount} · ${date}`}
        explanation={payout.paymentId ? text.reversesPayment : text.reverseHint}
        doneMessage={text.reversed}
        onClose={onClose}
      />
    );
  return (
    <Sheet
      title={payoutTitle(payout)}
      subtitle={payout.reversed ? text.reversedLabel : undefined}
      onClose={onClose}
      footer={
        !payout.reversed &&
        !payout.reversesId && (
          <SaveButton
            variant="danger"
            label={text.reverse}
            onPress={() => setReversing(true)}
          />
        )
      }
    >
      <Card>
        {particulars.map(
          ([label, value]) =>
            Boolean(value) && <KeyValue key={label} {...{ label, value }} />,
        )}
      </Card>
      {payout.bookingId !== null && (
        <Button
          variant="secondary"
          label={text.openBooking}
          onPress={openBooking}
        />
      )}
    </Sheet>
  );
}
