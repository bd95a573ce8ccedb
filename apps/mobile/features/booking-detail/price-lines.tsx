import {
  bookingTotal,
  priceBreakdown,
  totalsByRate,
  type BookingTerms,
} from "@yacht-charter/rules";
import { field } from "@yacht-charter/protocol";
import type { ReactElement } from "react";
import { Divider, KeyValue } from "@/components/ui";
import { bookingDetail as text } from "@/lib/strings/booking-detail";
import { useFormat } from "@/lib/use-format";

/** How the total comes about. The form shows it too, where the tax rate may be half typed. */
export function PriceLines({ terms }: { terms: BookingTerms }): ReactElement {
  const { money } = useFormat();
  const lines = priceBreakdown(terms);
  const taxes = field.percent.safeParse(terms.taxRatePct).success
    ? totalsByRate(lines).filter(({ tax }) => tax !== 0)
    : [];
  return (
    <>
      {lines.map(({ label, amount, payAtBase }, index) => (
        <KeyValue
          key={index}
          label={payAtBase ? text.atBase(label) : label}
          value={money(amount)}
        />
      ))}
      <Divider />
      <KeyValue strong label={text.total} value={money(bookingTotal(terms))} />
      {taxes.map(({ taxRatePct, tax }) => (
        <KeyValue
          key={taxRatePct}
          color="muted"
          label={text.taxIncluded(taxRatePct)}
          value={money(tax)}
        />
      ))}
      {terms.securityDeposit > 0 && (
        <KeyValue
          color="muted"
          label={text.securityDeposit}
          value={money(terms.securityDeposit)}
        />
      )}
    </>
  );
}
