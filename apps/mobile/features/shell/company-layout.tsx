import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { MembershipContext, useSession } from "@/lib/session";
import { useSync } from "@/lib/sync/use-sync";

export function PlainStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** Everything that happens inside a company. */
export function CompanyLayout(): ReactElement | null {
  const { membership } = useSession();
  useSync();
  if (!membership) return null;
  return (
    <MembershipContext value={membership}>
      <PlainStack />
    </MembershipContext>
  );
}
