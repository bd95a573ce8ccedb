import { routes, type InvoiceView } from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import {
  Button,
  Notice,
  SaveButton,
  Sheet,
  Text,
  TextField,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { sending as t } from "@/lib/strings/invoicing";
import { invoiceName } from "./invoice-standing";
import { missingDetailsHint } from "./use-share-invoice";

const mailingSchema = routes.emailInvoice.body.required();

export interface EmailSheetProps {
  invoice: InvoiceView;
  clientEmail: string;
  reminder: boolean;
  onClose: () => void;
}

export function EmailSheet({
  invoice,
  clientEmail,
  reminder,
  onClose,
}: EmailSheetProps): ReactElement {
  const form = useZodForm(mailingSchema, { to: clientEmail, reminder });
  const email = useApiMutation("emailInvoice");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    const sent = await email.mutateAsync({ params: { id: invoice.id }, body });
    onClose();
    toast(t.sent(sent.to));
  });
  const notSent = error instanceof Refusal && error.code === "email_not_sent";
  // Sending again from this form would be refused, so that no retry mails twice.
  const unconfirmed = notSent && Boolean(error.details.unconfirmed);
  const hint = missingDetailsHint(invoice);
  return (
    <Sheet
      title={reminder ? t.remind : t.email}
      subtitle={invoiceName(invoice)}
      dirty={form.formState.isDirty && !unconfirmed}
      onClose={onClose}
      error={notSent ? null : error}
      footer={
        unconfirmed ? (
          <Button grow label={t.understood} onPress={onClose} />
        ) : (
          <SaveButton label={t.send} busy={busy} onPress={submit} />
        )
      }
    >
      <TextField control={form.control} name="to" kind="email" label={t.to} />
      {notSent ? (
        <Notice
          tone={unconfirmed ? "warning" : "danger"}
          title={error.message}
          message={
            unconfirmed ? t.unconfirmed : String(error.details.reason ?? "")
          }
        />
      ) : (
        <Text variant="caption">{t.attached}</Text>
      )}
      {hint && <Notice message={hint} />}
    </Sheet>
  );
}
