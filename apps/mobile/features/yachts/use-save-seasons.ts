import type { Page } from "@yacht-charter/protocol";
import { orderedSeasons, type Season, type Yacht } from "@yacht-charter/rules";
import { apiQuery, queryClient, useApiMutation } from "@/lib/api";
import { useScope } from "@/lib/session";

/** Replaces a yacht's seasons. The next edit starts from the result, even before the fleet is fetched again. */
export function useSaveSeasons({
  id,
}: Yacht): (seasons: Season[]) => Promise<void> {
  const { queryKey } = apiQuery(useScope(), "listYachts");
  const { mutateAsync } = useApiMutation("setSeasons");
  return async (seasons) => {
    const { items } = await mutateAsync({
      params: { id },
      body: { items: orderedSeasons(seasons) },
    });
    queryClient.setQueryData<Page<Yacht>>(
      queryKey,
      (fleet) =>
        fleet && {
          ...fleet,
          items: fleet.items.map((yacht) =>
            yacht.id === id ? { ...yacht, seasons: items } : yacht,
          ),
        },
    );
  };
}
