export const shellText = {
  tabs: {
    label: "Sections",
    calendar: "Calendar",
    yachts: "Yachts",
    invoices: "Invoices",
    agents: "Agents",
    settings: "Settings",
    fleets: "Fleets",
    availability: "Availability",
    myBookings: "My bookings",
    waiting: (label: string, count: number): string =>
      `${label}, ${count} waiting`,
  },
  notFound: {
    title: "Not found",
    heading: "There is no such page",
    message: "The link may be old or mistyped.",
    home: "Go to the start",
  },
  crash: {
    title: "Something went wrong",
    message:
      "The app hit an error on this screen. Everything that you saved is safe.",
    home: "Back to the start",
  },
};
