import { dateIn, type PlainDate } from "@yacht-charter/rules";
import { useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useSession } from "./session/hooks";

const MINUTE_MS = 60_000;

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function onClockMoved(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS / 4);
  const foreground = AppState.addEventListener("change", listener);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The current instant, to the minute. */
export function useNow(): string {
  return new Date(useSyncExternalStore(onClockMoved, thisMinute)).toISOString();
}

/** Today in the company's zone. It turns at midnight on an open screen. */
export function useToday(): PlainDate {
  const timeZone = useSession().membership?.timeZone ?? "UTC";
  const readToday = useMemo(() => {
    let known = { minute: NaN, today: "" };
    return () => {
      const minute = thisMinute();
      if (minute !== known.minute)
        known = {
          minute,
          today: dateIn(timeZone, new Date(minute).toISOString()),
        };
      return known.today;
    };
  }, [timeZone]);
  return useSyncExternalStore(onClockMoved, readToday);
}
