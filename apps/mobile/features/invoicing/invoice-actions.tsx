import { hasPdf } from "@yacht-charter/protocol";
import { creditableAmount, voidObstacle } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import {
  Button,
  IconButton,
  MenuSheet,
  SaveButton,
  Split,
  Text,
  type MenuSheetProps,
} from "@/components/ui";
import { dial } from "@/features/booking-detail/contact";
import {
  correction,
  invoiceDetail,
  payment,
  refund,
  sending,
} from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { CreditSheet } from "./credit-sheet";
import { EmailSheet } from "./email-sheet";
import { invoiceName } from "./invoice-standing";
import { emailsAbout, type InvoiceInBooking } from "./invoice-trail";
import { ReasonSheet } from "./reason-sheet";
import { RecordPaymentSheet } from "./record-payment-sheet";
import { RefundSheet } from "./refund-sheet";
import { useShareInvoice } from "./use-share-invoice";

export type Task =
  "menu" | "pay" | "refund" | "email" | "remind" | "credit" | "void";

interface ActionProps extends InvoiceInBooking {
  onTask: (task: Task | undefined) => void;
}

/** The bottom bar: the money that is to move next, the PDF, and the rest in a menu. */
export function InvoiceFooter(props: ActionProps): ReactElement {
  const { invoice, onTask } = props;
  const sharing = useShareInvoice();
  const settled = invoice.balance === 0 && invoice.refundDue === 0;
  return (
    <>
      {hasPdf(invoice) && (
        <SaveButton
          grow={settled}
          variant={settled ? "primary" : "secondary"}
          label={sending.share}
          busy={sharing.busy}
          onPress={() => void sharing.share(invoice)}
        />
      )}
      {invoice.balance > 0 && (
        <Button grow label={payment.record} onPress={() => onTask("pay")} />
      )}
      {invoice.refundDue > 0 && (
        <Button grow label={refund.title} onPress={() => onTask("refund")} />
      )}
      {menuOf(props).some(Boolean) && (
        <IconButton
          icon="ellipsis-horizontal"
          label={invoiceDetail.more}
          onPress={() => onTask("menu")}
        />
      )}
    </>
  );
}

/** Sends the invoice or, once it is overdue, chases it. It says when that was last done. */
export function ContactButtons({
  booking,
  invoice,
  onTask,
}: ActionProps): ReactElement | null {
  const format = useFormat();
  if (invoice.status === "void") return null;
  const { clientPhone } = booking;
  const canCall = invoice.overdue && clientPhone !== "";
  if (!hasPdf(invoice) && !canCall) return null;
  const task = invoice.overdue ? "remind" : "email";
  const last = emailsAbout({ booking, invoice }).at(-1);
  return (
    <>
      <Split>
        {hasPdf(invoice) && (
          <SaveButton
            variant="secondary"
            label={sending[task]}
            onPress={() => onTask(task)}
          />
        )}
        {canCall && (
          <Button
            variant="secondary"
            label={sending.call}
            onPress={() => dial(clientPhone)}
          />
        )}
      </Split>
      {last && (
        <Text variant="caption" align="center">
          {sending.lastSent(format.instant(last.at))}
        </Text>
      )}
    </>
  );
}

function menuOf({ invoice, onTask }: ActionProps): MenuSheetProps["actions"] {
  const opens = (task: Task): { needsServer: true; onPress: () => void } => ({
    needsServer: true,
    onPress: () => onTask(task),
  });
  return [
    // Otherwise it is on the screen.
    hasPdf(invoice) &&
      (invoice.overdue || invoice.status === "void") && {
        ...opens("email"),
        icon: "mail-outline",
        label: sending.email,
      },
    creditableAmount(invoice) > 0 && {
      ...opens("credit"),
      icon: "return-down-back-outline",
      label: correction.creditTitle,
      detail: correction.creditAbout,
    },
    !voidObstacle(invoice) && {
      ...opens("void"),
      icon: "close-circle-outline",
      label: correction.voidTitle,
      detail: correction.voidAbout,
      danger: true,
    },
  ];
}

export function TaskSheet({
  task,
  ...props
}: ActionProps & { task: Task }): ReactElement {
  const format = useFormat();
  const { booking, invoice, onTask } = props;
  const name = invoiceName(invoice);
  const onClose = (): void => onTask(undefined);
  const sheet = { booking, invoice, onClose };
  switch (task) {
    case "menu":
      return (
        <MenuSheet title={name} actions={menuOf(props)} onClose={onClose} />
      );
    case "pay":
      return <RecordPaymentSheet {...sheet} />;
    case "refund":
      return <RefundSheet invoice={invoice} onClose={onClose} />;
    case "email":
    case "remind":
      return (
        <EmailSheet
          invoice={invoice}
          clientEmail={booking.clientEmail}
          reminder={task === "remind"}
          onClose={onClose}
        />
      );
    case "credit":
      return <CreditSheet {...sheet} />;
    case "void":
      return (
        <ReasonSheet
          route="voidInvoice"
          id={invoice.id}
          title={correction.voidTitle}
          subtitle={`${name} · ${format.money(invoice.amount)}`}
          explanation={correction.voidHint}
          doneMessage={correction.voided(name)}
          onClose={onClose}
        />
      );
  }
}
