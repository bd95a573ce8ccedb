import type { InvoiceView } from "@yacht-charter/protocol";
import {
  isIssued,
  negate,
  subtract,
  totalsByRate,
  type Money,
} from "@yacht-charter/rules";
import { Fragment, type ReactElement } from "react";
import {
  Card,
  Divider,
  Hero,
  KeyValue,
  Notice,
  Pill,
  Section,
} from "@/components/ui";
import {
  correction,
  invoiceDetail as t,
  invoiceKindLabels,
} from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { dueText, invoiceLook } from "./invoice-standing";

interface Props {
  invoice: InvoiceView;
}

const isPayable = (invoice: InvoiceView): boolean =>
  isIssued(invoice) && invoice.kind !== "credit_note";

/** The figure that matters: what is still to move, or else what did. */
function headlineOf(invoice: InvoiceView): [label: string, figure: Money] {
  const { amount, balance, creditedAmount, paidAmount, refundDue } = invoice;
  if (!isPayable(invoice)) return [invoiceKindLabels[invoice.kind], amount];
  if (refundDue > 0) return [correction.owedBack, refundDue];
  if (balance > 0) return [t.balance, balance];
  return paidAmount === 0 && creditedAmount > 0
    ? [t.creditedInFull, amount]
    : [t.paidInFull, paidAmount];
}

export function InvoiceHero({ invoice }: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  if (invoice.status === "void")
    return (
      <Notice
        title={t.voidedBy(invoice.voidedBy ?? "")}
        message={invoice.reason}
      />
    );

  const { balance, creditedAmount, dueDate, paidAmount } = invoice;
  const [label, figure] = headlineOf(invoice);
  const headline = {
    label,
    figure: format.money(figure),
    pill: <Pill {...invoiceLook(invoice)} />,
  };
  if (balance === 0 && paidAmount === 0) return <Hero {...headline} />;

  const owed = subtract(invoice.amount, creditedAmount);
  return (
    <Hero
      {...headline}
      paidShare={owed > 0 ? paidAmount / owed : 1}
      remark={[
        t.paidOf(format.money(paidAmount), format.money(owed)),
        creditedAmount > 0 && t.afterCredits,
        balance > 0 && dueDate && ` · ${dueText(dueDate, format, today)}`,
      ]
        .filter(Boolean)
        .join("")}
    />
  );
}

export function InvoiceParticulars({ invoice }: Props): ReactElement {
  const format = useFormat();
  const { issueDate, dueDate } = invoice;
  return (
    <Card>
      <KeyValue label={t.billedTo} value={invoice.snapshot.buyer.name} />
      {issueDate && (
        <KeyValue label={t.issueDate} value={format.date(issueDate)} />
      )}
      {dueDate && (
        <KeyValue
          label={t.dueDate}
          value={format.date(dueDate)}
          color={invoice.overdue ? "danger" : undefined}
        />
      )}
      {invoice.kind === "credit_note" && (
        <KeyValue label={t.reason} value={invoice.reason} />
      )}
    </Card>
  );
}

export function InvoiceLines({ invoice }: Props): ReactElement {
  const { money } = useFormat();
  const rates = totalsByRate(invoice.lines);
  return (
    <Section title={t.lines}>
      <Card>
        {invoice.lines.map(({ label, amount, taxRatePct }, index) => (
          <KeyValue
            key={index}
            label={rates.length > 1 ? t.lineAt(label, taxRatePct) : label}
            value={money(amount)}
          />
        ))}
        <Divider />
        {rates.map(({ taxRatePct, net, tax }) => (
          <Fragment key={taxRatePct}>
            <KeyValue label={t.netAt(taxRatePct)} value={money(net)} />
            <KeyValue label={t.taxAt(taxRatePct)} value={money(tax)} />
          </Fragment>
        ))}
        <Divider />
        <KeyValue strong label={t.amount} value={money(invoice.amount)} />
        {invoice.creditedAmount > 0 && (
          <KeyValue
            label={t.credited}
            value={money(negate(invoice.creditedAmount))}
          />
        )}
        {isPayable(invoice) && (
          <KeyValue label={t.paid} value={money(invoice.paidAmount)} />
        )}
      </Card>
    </Section>
  );
}
