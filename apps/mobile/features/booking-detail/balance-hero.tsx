import type { BookingDetail } from "@yacht-charter/protocol";
import { add, sum } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Hero, Pill, Split, Text } from "@/components/ui";
import { openInvoices } from "@/features/invoicing";
import { useMembership } from "@/lib/session";
import { bookingDetail as text } from "@/lib/strings/booking-detail";
import { bookingForm } from "@/lib/strings/booking-form";
import { deskText } from "@/lib/strings/desk";
import { paymentStatusLooks } from "@/lib/strings/labels";
import { useFormat, type Format } from "@/lib/use-format";
import { useNow } from "@/lib/use-today";

/** One part of the balance. */
function Part({
  label,
  amount,
  remark,
}: {
  label: string;
  amount: string;
  remark?: string;
}): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="onHero">
        {label}
      </Text>
      <Text strong tabular color="onHero">
        {amount}
      </Text>
      {Boolean(remark) && (
        <Text variant="caption" color="onHero">
          {remark}
        </Text>
      )}
    </View>
  );
}

/** One date speaks for the unpaid sum only if one invoice makes it up. */
function whenDue(
  booking: BookingDetail,
  { money, date }: Format,
): string | undefined {
  if (!booking.nextDueDate) return undefined;
  const due = date(booking.nextDueDate);
  const open = openInvoices(booking);
  const overdue = open.filter((invoice) => invoice.overdue);
  if (open.length === 1)
    return overdue.length > 0 ? text.wasDue(due) : text.due(due);
  return overdue.length > 0
    ? text.overdue(money(sum(overdue.map(({ balance }) => balance))))
    : text.nextDue(due);
}

/** What the client owes, or for an option what they would, and until when it holds. */
export function BalanceHero({
  booking,
}: {
  booking: BookingDetail;
}): ReactElement {
  const format = useFormat();
  const { money, instant } = format;
  const now = useNow();
  const zone = bookingForm.expiryZone(useMembership().timeZone);
  const { balanceDue, paidAmount, unpaidAmount, uninvoicedAmount } = booking;
  const { status, paymentStatus, optionExpiresAt } = booking;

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
        remark={
          optionExpiresAt
            ? text.expires(instant(optionExpiresAt), zone)
            : undefined
        }
      />
    );
  if (balanceDue < 0)
    return <Hero label={text.refundDue} figure={money(-balanceDue)} />;
  if (status === "cancelled" && balanceDue === 0)
    return (
      <Hero
        label={text.balance}
        figure={text.nothingDue}
        remark={paidAmount > 0 ? text.kept(money(paidAmount)) : undefined}
      />
    );

  // Of a cancelled booking, this is what is kept in place of the total.
  const owed = add(paidAmount, balanceDue);
  return (
    <Hero
      label={text.balanceDue}
      figure={money(balanceDue)}
      pill={<Pill {...paymentStatusLooks[paymentStatus]} />}
      paidShare={owed === 0 ? 1 : paidAmount / owed}
      remark={text.paidOf(money(paidAmount), money(owed))}
    >
      {balanceDue > 0 && (
        <Split>
          {unpaidAmount > 0 && (
            <Part
              label={text.unpaid}
              amount={money(unpaidAmount)}
              remark={whenDue(booking, format)}
            />
          )}
          {uninvoicedAmount > 0 && (
            <Part label={text.uninvoiced} amount={money(uninvoicedAmount)} />
          )}
        </Split>
      )}
    </Hero>
  );
}
