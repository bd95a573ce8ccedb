import type { Yacht } from "@yacht-charter/rules";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState, Loading, QueryFallback, Screen } from "@/components/ui";
import { useYachts } from "@/lib/api";
import { yachtsText } from "@/lib/strings/yachts";

export interface WithYachtProps {
  /** Shown until the yacht is there. */
  title: string;
  children: (yacht: Yacht, fleet: Yacht[]) => ReactElement;
}

/** A screen about the yacht in the address. It reads the fleet list, which is there offline too. */
export function WithYacht({ title, children }: WithYachtProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const fleet = useYachts();
  const yacht = fleet.data?.find((candidate) => candidate.id === id);
  if (fleet.data && yacht) return children(yacht, fleet.data);
  return (
    <Screen title={title}>
      {!fleet.data ? (
        <QueryFallback query={fleet} />
      ) : fleet.isFetching ? (
        <Loading />
      ) : (
        <EmptyState
          title={yachtsText.missing}
          message={yachtsText.missingHint}
          action={{
            label: yachtsText.backToCalendar,
            variant: "secondary",
            onPress: () => router.navigate("/"),
          }}
        />
      )}
    </Screen>
  );
}
