import type { Handover } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  Button,
  Card,
  Column,
  Inline,
  KeyValue,
  Pill,
  Row,
} from "@/components/ui";
import { dial } from "@/features/booking-detail/contact";
import { deskText } from "@/lib/strings/desk";
import { bookingStatusLooks } from "@/lib/strings/labels";
import { useFormat } from "@/lib/use-format";

const text = deskText.day;

export function HandoverCard({
  handover,
}: {
  handover: Handover;
}): ReactElement {
  const format = useFormat();
  const { kind, clientName, clientPhone, extras, securityDeposit, balanceDue } =
    handover;
  return (
    <Card gap="xs" style={styles.card}>
      <Row
        title={`${handover.yachtName} · ${clientName}`}
        subtitle={`${format.range(handover)}\n${deskText.guests(handover.guests)} · ${handover.skipper ? text.skippered : text.bareboat}`}
        trailing={
          <>
            <Pill
              label={`${text.kinds[kind]} ${handover.time}`}
              tone={kind === "departure" ? "confirmed" : "neutral"}
            />
            {handover.status === "option" && (
              <Pill {...bookingStatusLooks.option} />
            )}
          </>
        }
        onPress={() => router.push(`/bookings/${handover.id}`)}
      />
      <Column gap="xs">
        {extras.length > 0 && (
          <KeyValue
            label={text.extras}
            value={extras.map(({ label }) => label).join(", ")}
          />
        )}
        {securityDeposit > 0 && (
          <KeyValue
            label={text.securityDeposit}
            value={format.money(securityDeposit)}
          />
        )}
        <KeyValue
          label={text.balance}
          value={balanceDue > 0 ? format.money(balanceDue) : text.settled}
          color={balanceDue > 0 ? "warning" : "success"}
        />
      </Column>
      {clientPhone !== "" && (
        <Inline style={styles.phone}>
          <Button
            variant="link"
            icon="call-outline"
            label={clientPhone}
            aria-label={text.call(clientName, clientPhone)}
            onPress={() => dial(clientPhone)}
          />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2 },
  phone: { marginBottom: -12 },
});
