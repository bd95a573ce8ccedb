import { countOf, type Instant } from "@yacht-charter/rules";

function timeLeft(expiresAt: Instant, now: Instant): string {
  const minutes = (Date.parse(expiresAt) - Date.parse(now)) / 60_000;
  if (minutes <= 0) return "expired";
  if (minutes < 60) return `${Math.ceil(minutes)} min left`;
  const hours = Math.floor(minutes / 60);
  return `${hours < 24 ? countOf(hours, "hour") : countOf(Math.round(hours / 24), "day")} left`;
}

export const deskText = {
  timeLeft,
  guests: (count: number): string => countOf(count, "guest"),
  berths: (count: number): string => countOf(count, "berth"),
  expires: (when: string, left: string): string => `${left} · ${when}`,
  via: (agent: string): string => `via ${agent}`,
  search: {
    title: "Bookings",
    label: "Client or reference",
    all: "All",
    none: "No bookings yet",
    noneHint: "Tap a free day in the calendar to make the first one.",
    savedOnly: "Offline, only the bookings saved on this device are searched.",
    noneSaved: "No match on this device",
    noMatch: "No booking matches",
    noMatchHint:
      "Try part of the client's name, or a reference such as B-0142.",
  },
  options: {
    title: "Options",
    subtitle: "Soonest expiry first",
    none: "No open options",
    noneHint: "Options wait here until they are confirmed, released or expire.",
  },
  day: {
    title: "Day list",
    subtitle: (departures: number, returns: number): string =>
      `${countOf(departures, "departure")} · ${countOf(returns, "return")}`,
    date: "Day",
    previous: "Previous day",
    next: "Next day",
    kinds: { departure: "Departs", return: "Returns" },
    only: { departure: "Departures", return: "Returns" },
    port: "Port",
    allPorts: "All ports",
    showAll: "Show the whole day",
    skippered: "with skipper",
    bareboat: "bareboat",
    extras: "Extras",
    securityDeposit: "Security deposit",
    balance: "Balance due",
    settled: "Nothing due",
    call: (name: string, phone: string): string => `Call ${name}, ${phone}`,
    none: "No departures or returns",
    noneHint: "No charter starts or ends on this day.",
    nextChangeover: (date: string): string => `Go to ${date}`,
  },
  free: {
    title: "Free between",
    startDate: "From",
    endDate: "To",
    guests: "Guests",
    moreGuests: "More",
    subtitle: (range: string, nights: number): string =>
      `${range} · ${countOf(nights, "night")}`,
    found: (count: number): string => `${countOf(count, "yacht")} free`,
    changesOver: (weekday: string): string => `Changes over on ${weekday}`,
    none: "Nothing is free",
    noneHint: "Try other dates, fewer guests, or another type or base.",
    weekEarlier: "A week earlier",
    weekLater: "A week later",
  },
};
