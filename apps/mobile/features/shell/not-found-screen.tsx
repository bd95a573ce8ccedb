import { router } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState, Screen } from "@/components/ui";
import { homePath } from "@/lib/session";
import { shellText } from "@/lib/strings/shell";

const text = shellText.notFound;

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title={text.title} back={false}>
      <EmptyState
        icon="compass-outline"
        title={text.heading}
        message={text.message}
        action={{ label: text.home, onPress: () => router.replace(homePath()) }}
      />
    </Screen>
  );
}
