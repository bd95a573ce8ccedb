import type { InvoiceView } from "@yacht-charter/protocol";
import { invoiceIn, type Payment } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  Card,
  KeyValue,
  Pill,
  Row,
  RowGroup,
  SaveButton,
  Section,
  Sheet,
} from "@/components/ui";
import {
  bookingMoney,
  payment as t,
  paymentKindLabels,
} from "@/lib/strings/invoicing";
import { paymentMethodLabels } from "@/lib/strings/labels";
import { useFormat } from "@/lib/use-format";
import { invoiceName } from "./invoice-standing";
import { ReasonSheet } from "./reason-sheet";

export interface PaymentsSectionProps {
  payments: readonly Payment[];
  invoices: InvoiceView[];
}

/** Payments, refunds and reversals. Each opens its particulars, where it can be reversed. */
export function PaymentsSection({
  payments,
  invoices,
}: PaymentsSectionProps): ReactElement | null {
  const format = useFormat();
  const [openId, setOpenId] = useState<string>();
  if (payments.length === 0) return null;

  const numberOf = ({ invoiceId }: Payment): string =>
    invoiceName(invoiceIn({ invoices }, invoiceId));
  const open = payments.find(({ id }) => id === openId);
  return (
    <Section title={bookingMoney.payments}>
      <RowGroup>
        {payments.map((entry) => (
          <Row
            key={entry.id}
            title={`${paymentKindLabels[entry.kind]}, ${format.date(entry.date)}`}
            subtitle={[
              entry.reason || paymentMethodLabels[entry.method],
              invoices.length > 1 && numberOf(entry),
              entry.commissionKept > 0 &&
                t.keptByAgent(format.money(entry.commissionKept)),
            ]
              .filter(Boolean)
              .join(" · ")}
            value={format.money(entry.amount)}
            trailing={
              entry.reversed && <Pill label={t.reversed} tone="neutral" />
            }
            chevron={false}
            onPress={() => setOpenId(entry.id)}
          />
        ))}
      </RowGroup>
      {open && (
        <EntrySheet
          entry={open}
          number={numberOf(open)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}

function EntrySheet({
  entry,
  number,
  onClose,
}: {
  entry: Payment;
  number: string;
  onClose: () => void;
}): ReactElement {
  const format = useFormat();
  const [reversing, setReversing] = useState(false);
  const kind = paymentKindLabels[entry.kind];
  const amount = format.money(entry.amount);
  if (reversing)
    return (
      <ReasonSheet
        route="reversePayment"
        id={entry.id}
        title={t.reverse(kind)}
        subtitle={`${amount} · ${number}`}
        explanation={t.reverseHint}
        doneMessage={t.reversedDone(kind)}
        onClose={onClose}
      />
    );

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
          <SaveButton
            variant="secondary"
            label={t.reverse(kind)}
            onPress={() => setReversing(true)}
          />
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
