import { Stack, usePathname } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { MembershipContext, useSession } from "@/lib/session";
import { useSync } from "@/lib/sync/use-sync";
import { goHome } from "./go-home";

const OFFICE_ONLY = /^\/(invoices(\/.*)?|agents(\/invite)?|options|day)$/;

/** An agent who follows a link to an operator's screen would find only a refusal there. */
function KeepOutOfOffice(): null {
  const strayed = OFFICE_ONLY.test(usePathname());
  useEffect(() => {
    if (strayed) goHome();
  }, [strayed]);
  return null;
}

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
      {membership.role === "agent" && <KeepOutOfOffice />}
    </MembershipContext>
  );
}
