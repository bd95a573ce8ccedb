import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, EmptyState } from "@/components/ui";
import { useMembership } from "@/lib/session";
import { calendarText } from "@/lib/strings/calendar";

export function NoYachts(): ReactElement {
  if (useMembership().role === "agent")
    return (
      <EmptyState
        title={calendarText.noFleet}
        message={calendarText.noFleetHint}
      />
    );
  return (
    <View style={styles.centre}>
      <View>
        <EmptyState
          title={calendarText.welcome}
          message={calendarText.firstYachtHint}
          action={{
            label: calendarText.firstYacht,
            icon: "add",
            onPress: () => router.push("/yachts/new"),
          }}
        />
      </View>
      <Button
        variant="link"
        label={calendarText.importFleet}
        onPress={() => router.push("/settings/import")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
