export const charterSettings = {
  title: "Charter defaults",
  times: "Times",
  checkIn: "Check-in",
  checkOut: "Check-out",
  timeZone: "Time zone",
  timeZoneHint:
    "Decides when today ends, an option expires and money is overdue.",
  extras: "Extras",
  noExtras:
    "List what you sell with a charter, such as final cleaning, a skipper or an outboard. The booking form then prices each one for you.",
  extrasHint: "A change here leaves existing bookings as they are.",
};

export const extraText = {
  add: "Add extra",
  edit: "Edit extra",
  remove: "Remove",
  label: "Name",
  price: "Price",
  priceHint: "Tax included. A minus makes it a reduction.",
  unit: "Charged",
  taxRate: "Own tax rate",
  taxRateHint: "Leave it empty to use the booking's rate.",
  payAtBase: "Paid at the base",
  payAtBaseHint: "Invoiced last, and can wait for the day of embarkation",
  preselected: "Pre-selected",
  preselectedHint: "Added to every new booking",
  skipper: "Skipper's fee",
  skipperHint: "Offered when a booking has a skipper",
  tax: (ratePct: number): string => `${ratePct}% tax`,
};
