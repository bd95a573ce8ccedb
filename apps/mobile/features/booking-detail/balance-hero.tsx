import type { BookingDetail } from "@yacht-charter/protocol";
import { add } from "@yacht-charter/rules";
import type { ReactElement, ReactNode } from "react";
import { Card, Column, Inline, Pill, ProgressBar, Text } from "@/components/ui";
import { useMembership } from "@/lib/session";
import { bookingDetail as text } from "@/lib/strings/booking-detail";
import { bookingForm } from "@/lib/strings/booking-form";
import { deskText } from "@/lib/strings/desk";
import { paymentStatusLooks } from "@/lib/strings/labels";
import { useFormat } from "@/lib/use-format";
import { useNow } from "@/lib/use-today";

interface HeroProps {
  label: string;
  figure: string;
  pill?: ReactNode;
  /** From 0 to 1. */
  paidShare?: number;
  lines: (string | false | null)[];
}

function Hero({
  label,
  figure,
  pill,
  paidShare,
  lines,
}: HeroProps): ReactElement {
  return (
    <Card hero>
      <Inline spread>
        <Text variant="label" color="onHero">
          {label}
        </Text>
        {pill}
      </Inline>
      <Text variant="display" color="onHero" maxFontSizeMultiplier={1.3}>
        {figure}
      </Text>
      {paidShare !== undefined && (
        <ProgressBar
          color="onHero"
          label={text.shareOfPaid}
          value={paidShare}
        />
      )}
      {lines.some(Boolean) && (
        <Column gap="xs">
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="caption" color="onHero" tabular>
              {line}
            </Text>
          ))}
        </Column>
      )}
    </Card>
  );
}

/** What the client owes, or for an option what they would, and until when it holds. */
export function BalanceHero({
  booking,
}: {
  booking: BookingDetail;
}): ReactElement {
  const { money, date, instant } = useFormat();
  const now = useNow();
  const zone = bookingForm.expiryZone(useMembership().timeZone);
  const { balanceDue, paidAmount, unpaidAmount, uninvoicedAmount } = booking;
  const { status, paymentStatus, optionExpiresAt, nextDueDate } = booking;

  if (status === "option")
    return (
      <Hero
        label={text.optionTotal}
        figure={money(booking.total)}
        pill={
          optionExpiresAt && (
            <Pill
              tone="warning"
              label={deskText.timeLeft(optionExpiresAt, now)}
            />
          )
        }
        lines={[
          optionExpiresAt && text.expires(instant(optionExpiresAt), zone),
        ]}
      />
    );
  if (balanceDue < 0)
    return (
      <Hero label={text.refundDue} figure={money(-balanceDue)} lines={[]} />
    );
  if (status === "cancelled" && balanceDue === 0)
    return (
      <Hero
        label={text.balanceDue}
        figure={text.nothingDue}
        lines={[paidAmount > 0 && text.kept(money(paidAmount))]}
      />
    );

  // Of a cancelled booking, this is what is kept in place of the total.
  const owed = add(paidAmount, balanceDue);
  const paid = text.paidOf(money(paidAmount), money(owed));
  const dueLine =
    paymentStatus === "overdue" ? text.overdueSince : text.nextDue;
  return (
    <Hero
      label={text.balanceDue}
      figure={money(balanceDue)}
      pill={<Pill {...paymentStatusLooks[paymentStatus]} />}
      paidShare={owed === 0 ? 1 : paidAmount / owed}
      lines={[
        uninvoicedAmount === 0 ? `${paid} · ${text.allInvoiced}` : paid,
        unpaidAmount > 0 &&
          nextDueDate &&
          `${text.unpaid(money(unpaidAmount))} · ${dueLine(date(nextDueDate))}`,
        uninvoicedAmount > 0 && text.uninvoiced(money(uninvoicedAmount)),
      ]}
    />
  );
}
