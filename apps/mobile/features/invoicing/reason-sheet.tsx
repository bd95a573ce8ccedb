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
  /** What the field holds at first. */
  reason?: string;
  doneMessage: string;
  /** In place of closing. */
  onDone?: () => void;
  onClose: () => void;
}

/** Undoes an entry in the books, which always takes a reason. */
export function ReasonSheet({
  route,
  id,
  explanation,
  reason = "",
  doneMessage,
  onDone,
  ...sheet
}: ReasonSheetProps): ReactElement {
  const form = useZodForm(routes[route].body, { reason });
  const undo = useApiMutation(route);
  const { submit, busy, error } = useSubmit(form, async (body) => {
    await undo.mutateAsync({ params: { id }, body });
    (onDone ?? sheet.onClose)();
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
