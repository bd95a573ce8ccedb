import { routes, type BookingDetail } from "@yacht-charter/protocol";
import { cancellationOutcome, isIssued } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import {
  Chip,
  ChipRow,
  Row,
  RowGroup,
  SaveButton,
  Section,
  Sheet,
  SwitchField,
  Text,
  TextField,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { cancelling as text, endings } from "@/lib/strings/booking-detail";
import { unbroken } from "@/lib/unbroken";
import { useFormat } from "@/lib/use-format";

/** The words for ending this booking. */
export function endingOf(
  booking: BookingDetail,
): (typeof endings)["confirmed"] {
  if (booking.createdAs === "blocked") return endings.blocked;
  if (booking.confirmedOn) return endings.confirmed;
  return booking.requestedByAgent ? endings.request : endings.option;
}

/** Cancels, releases, declines or lifts. It first shows what that does to each invoice. */
export function CancelSheet({
  booking,
  onClose,
}: {
  booking: BookingDetail;
  onClose: () => void;
}): ReactElement {
  const { money, range } = useFormat();
  const ending = endingOf(booking);
  const form = useZodForm(routes.cancelBooking.body.required(), {
    reason: "",
    keepUnpaidAsFee: false,
  });
  const { control } = form;
  const [reason, keepAsFee] = useWatch({
    control,
    name: ["reason", "keepUnpaidAsFee"],
  });
  const cancel = useApiMutation("cancelBooking");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    await cancel.mutateAsync({ params: { id: booking.id }, body });
    toast(ending.done);
    onClose();
  });

  const invoices = booking.invoices.filter(isIssued);
  const outcomes = cancellationOutcome(invoices, keepAsFee);
  const canKeepFee = cancellationOutcome(invoices, true).some(
    ({ stillDue }) => stillDue > 0,
  );
  return (
    <Sheet
      title={ending.action}
      subtitle={[
        booking.clientName,
        booking.yachtName,
        unbroken(range(booking)),
      ]
        .filter(Boolean)
        .join(" · ")}
      onClose={onClose}
      dirty={form.formState.dirtyFields.reason}
      error={error}
      footer={
        <SaveButton
          variant="danger"
          label={ending.action}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Text variant="small">{ending.effect}</Text>
      {outcomes.length > 0 && (
        <Section title={text.invoices}>
          <RowGroup>
            {outcomes.map(({ invoice, voided, kept, credited, stillDue }) => (
              <Row
                key={invoice.id}
                title={invoice.number}
                value={money(invoice.amount)}
                subtitle={
                  [
                    voided && text.voided,
                    kept > 0 && text.kept(money(kept)),
                    credited > 0 && text.credited(money(credited)),
                    stillDue > 0 && text.stillDue(money(stillDue)),
                  ]
                    .filter(Boolean)
                    .join("\n") || text.unchanged
                }
              />
            ))}
          </RowGroup>
          {canKeepFee && (
            <SwitchField
              control={control}
              name="keepUnpaidAsFee"
              label={text.keepAsFee}
              hint={text.keepAsFeeHint}
            />
          )}
          {booking.paidAmount > 0 && (
            <Text variant="caption">{text.refundHint}</Text>
          )}
        </Section>
      )}
      <TextField
        control={control}
        name="reason"
        label={text.reason}
        hint={text.reasonHint}
      />
      {ending.reasons.length > 0 && (
        <ChipRow wrap>
          {ending.reasons.map((usual) => (
            <Chip
              key={usual}
              label={usual}
              selected={usual === reason}
              onPress={() => form.setValue("reason", usual)}
            />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}
