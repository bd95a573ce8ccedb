import AsyncStorage from "@react-native-async-storage/async-storage";
import { suits, type Yacht, type YachtType } from "@yacht-charter/rules";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useMembership } from "@/lib/session";

export interface FleetFilter {
  type?: YachtType;
  base?: string;
}

export interface FilteredFleet {
  filter: FleetFilter;
  setFilter: (filter: FleetFilter) => void;
  /** Undefined until the remembered filter is read. */
  shown: Yacht[] | undefined;
}

/** The calendar's filter, remembered on this device for each company. */
export function useFleetFilter(yachts: readonly Yacht[]): FilteredFleet {
  const key = `yacht-charter.calendar-filter.${useMembership().id}`;
  const [filter, setChosen] = useState<FleetFilter>();
  useEffect(() => {
    AsyncStorage.getItem(key)
      .then((saved) => setChosen(JSON.parse(saved ?? "{}")))
      .catch(() => setChosen({}));
  }, [key]);
  return {
    filter: filter ?? {},
    setFilter: useCallback(
      (next) => {
        setChosen(next);
        void AsyncStorage.setItem(key, JSON.stringify(next));
      },
      [key],
    ),
    shown: useMemo(
      () => filter && yachts.filter((yacht) => suits(yacht, filter)),
      [yachts, filter],
    ),
  };
}
