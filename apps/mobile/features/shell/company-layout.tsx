import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useLiveUpdates } from "@/lib/api/use-live-updates";
import { MembershipContext, useSession } from "@/lib/session";

export function PlainStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** Everything that happens inside a company. */
export function CompanyLayout(): ReactElement | null {
  const { membership } = useSession();
  useLiveUpdates();
  if (!membership) return null;
  return (
    <MembershipContext value={membership}>
      <PlainStack />
    </MembershipContext>
  );
}
