import type { BookingSummary } from "@yacht-charter/protocol";
import { nightsOf } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import {
  Button,
  Card,
  confirm,
  KeyValue,
  Notice,
  Pill,
  SaveButton,
  Screen,
  Section,
  Text,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { agentHomeText } from "@/lib/strings/agent-home";
import { bookingStatusLooks, paymentStatusLooks } from "@/lib/strings/labels";
import { unbroken } from "@/lib/unbroken";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";

const text = agentHomeText.booking;

/** An agent's own booking. */
export function AgentBookingScreen({
  booking,
  updatedAt,
}: {
  booking: BookingSummary;
  updatedAt?: number;
}): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { name: operator, timeZone } = useMembership();
  const cancel = useApiMutation("cancelBooking");
  const { id, status, optionExpiresAt, clientEmail, clientPhone } = booking;

  async function withdraw(): Promise<void> {
    if (!(await confirm(text.askWithdraw))) return;
    cancel.mutate(
      { params: { id }, body: {} },
      { onSuccess: () => toast(text.withdrawn) },
    );
  }

  function requestAgain(): void {
    const { yachtId, startDate, endDate, guests } = booking;
    router.replace({
      pathname: "/request",
      params: { yachtId, startDate, endDate, guests, copyOf: id },
    });
  }

  return (
    <Screen
      title={booking.clientName}
      subtitle={`${booking.reference} · ${booking.yachtName} · ${unbroken(format.range(booking))}`}
      actions={<Pill {...bookingStatusLooks[status]} />}
      updatedAt={updatedAt}
      error={cancel.error}
      footer={
        status === "option" ? (
          <SaveButton
            variant="danger"
            label={text.withdraw}
            busy={cancel.isPending}
            onPress={withdraw}
          />
        ) : (
          status === "cancelled" &&
          booking.startDate >= today && (
            <Button grow label={text.requestAgain} onPress={requestAgain} />
          )
        )
      }
    >
      {status === "option" && optionExpiresAt && (
        <Notice
          tone="warning"
          title={text.held}
          message={text.heldUntil(
            operator,
            format.instant(optionExpiresAt),
            timeZone,
          )}
        />
      )}
      {status === "cancelled" ? (
        <Notice title={text.cancelled} message={text.cancelledHint} />
      ) : (
        <Card hero gap="xs">
          <Text variant="label" color="onHero">
            {status === "option" ? text.commissionIfConfirmed : text.commission}
          </Text>
          <Text variant="display" color="onHero">
            {format.money(booking.commission)}
          </Text>
          <Text variant="caption" color="onHero">
            {text.rateOn(booking.commissionPct, format.money(booking.total))}
          </Text>
        </Card>
      )}
      <Section title={text.charter}>
        <Card>
          <KeyValue label={text.operator} value={operator} />
          <KeyValue label={text.yacht} value={booking.yachtName} />
          <KeyValue label={text.dates} value={format.range(booking)} />
          <KeyValue
            label={text.length}
            value={text.nights(nightsOf(booking))}
          />
          <KeyValue label={text.total} value={format.money(booking.total)} />
          {status === "confirmed" && (
            <KeyValue
              label={text.payment}
              value={paymentStatusLooks[booking.paymentStatus].label}
              color={paymentStatusLooks[booking.paymentStatus].tone}
            />
          )}
        </Card>
      </Section>
      <Section title={text.client}>
        <Card>
          <KeyValue label={text.name} value={booking.clientName} />
          <KeyValue label={text.guests} value={booking.guests} />
          {Boolean(clientEmail) && (
            <KeyValue label={text.email} value={clientEmail} />
          )}
          {Boolean(clientPhone) && (
            <KeyValue label={text.phone} value={clientPhone} />
          )}
        </Card>
      </Section>
    </Screen>
  );
}
