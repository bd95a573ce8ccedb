import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { Loading } from "@/components/ui";
import { switchCompany, useSession } from "@/lib/session";

type Params = { company?: string; booking?: string };

/** Where the link in a request's mail lands. Its reader may last have been in another of their companies. */
export function RequestLinkScreen(): ReactElement {
  const { company, booking } = useLocalSearchParams<Params>();
  const { me, membership } = useSession();
  const elsewhere = me?.companies.find(
    ({ id }) => id === company && id !== membership?.id,
  );
  useEffect(() => {
    if (elsewhere) switchCompany(elsewhere.id);
  }, [elsewhere]);
  if (elsewhere) return <Loading />;
  return (
    <Redirect
      href={
        booking ? { pathname: "/bookings/[id]", params: { id: booking } } : "/"
      }
    />
  );
}
