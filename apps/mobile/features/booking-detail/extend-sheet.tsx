import type { BookingDetail } from "@yacht-charter/protocol";
import { addHours, type Instant } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { toast } from "@/components/ui";
import { ExpirySheet } from "@/features/booking-form/expiry-sheet";
import { useApiMutation } from "@/lib/api";
import { bookingDetail as text } from "@/lib/strings/booking-detail";

export function ExtendSheet({
  booking: { id, version },
  expiry,
  onClose,
}: {
  booking: BookingDetail;
  expiry: Instant;
  onClose: () => void;
}): ReactElement {
  const edit = useApiMutation("editBooking");
  const [expiryAtFirst] = useState(expiry);

  async function extend(optionExpiresAt: Instant): Promise<void> {
    // A try whose reply was lost may have got there already.
    if (optionExpiresAt !== expiry)
      await edit.mutateAsync({
        params: { id },
        body: { version, optionExpiresAt },
      });
    toast(text.extended);
  }

  return (
    <ExpirySheet
      title={text.extendTitle}
      value={addHours(expiryAtFirst, 24)}
      countFrom={expiryAtFirst}
      confirmLabel={text.extend}
      onConfirm={extend}
      onClose={onClose}
    />
  );
}
