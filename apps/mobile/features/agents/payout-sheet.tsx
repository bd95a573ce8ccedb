import { routes, type PayoutView } from "@yacht-charter/protocol";
import { payoutTitle } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import {
  Button,
  Card,
  KeyValue,
  Notice,
  SaveButton,
  Sheet,
  TextField,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { agentsText } from "@/lib/strings/agents";
import { useFormat } from "@/lib/use-format";

const text = agentsText.payout;

/** A payout's particulars, and its reversal. For operators. */
export function PayoutSheet({
  payout,
  onClose,
}: {
  payout: PayoutView;
  onClose: () => void;
}): ReactElement {
  const format = useFormat();
  const form = useZodForm(routes.reversePayout.body, { reason: "" });
  const reverse = useApiMutation("reversePayout");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    await reverse.mutateAsync({ params: { id: payout.id }, body });
    onClose();
    toast(text.reversed);
  });
  const reversible = !payout.reversed && !payout.reversesId;
  const particulars = [
    [text.amount, format.money(payout.amount)],
    [text.date, format.date(payout.date)],
    [text.reference, payout.reference],
    [text.recordedBy, payout.recordedBy],
    [text.reason, payout.reason],
  ] as const;

  function openBooking(): void {
    onClose();
    router.push(`/bookings/${payout.bookingId}`);
  }

  return (
    <Sheet
      title={payoutTitle(payout)}
      subtitle={payout.reversed ? text.reversedLabel : undefined}
      onClose={onClose}
      dirty={form.formState.isDirty}
      error={error}
      footer={
        reversible && (
          <SaveButton
            variant="danger"
            label={text.reverse}
            busy={busy}
            onPress={submit}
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
      {reversible && payout.bookingId !== null && (
        <Notice tone="warning" message={text.reversesPayment} />
      )}
      {reversible && (
        <TextField
          control={form.control}
          name="reason"
          label={text.reason}
          hint={text.reverseHint}
        />
      )}
    </Sheet>
  );
}
