import { routes } from "@yacht-charter/protocol";
import type { ReactElement } from "react";
import { SaveButton, Sheet, Text, TextField, toast } from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { correction } from "@/lib/strings/invoicing";

export interface ReasonSheetProps {
  route: "voidInvoice" | "reversePayment" | "reversePayout";
  id: string;
  /** Also names the button. */
  title: string;
  subtitle: string;
  explanation: string;
  doneMessage: string;
  onClose: () => void;
}

/** Undoes an entry in the books, which always takes a reason. */
export function ReasonSheet({
  route,
  id,
  explanation,
  doneMessage,
  ...sheet
}: ReasonSheetProps): ReactElement {
  const form = useZodForm(routes[route].body, { reason: "" });
  const undo = useApiMutation(route);
  const { submit, busy, error } = useSubmit(form, async (body) => {
    await undo.mutateAsync({ params: { id }, body });
    sheet.onClose();
    toast(doneMessage);
  });
  return (
    <Sheet
      {...sheet}
      dirty={form.formState.isDirty}
      error={error}
      footer={
        <SaveButton
          variant="danger"
          label={sheet.title}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Text variant="small" color="muted">
        {explanation}
      </Text>
      <TextField
        control={form.control}
        name="reason"
        label={correction.reason}
      />
    </Sheet>
  );
}
