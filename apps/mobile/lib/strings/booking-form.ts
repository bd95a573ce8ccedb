import { countOf } from "@yacht-charter/rules";
import { weekdayName } from "./labels";

export const bookingForm = {
  newTitle: "New booking",
  editTitle: "Edit booking",
  blockTitle: "Block dates",
  editBlockTitle: "Edit block",
  blockSubtitle: "No client or invoice",
  bookInstead: "Book instead",
  steps: { charter: "Charter", client: "Client", price: "Price" },
  stepOf: (step: number, steps: number, name: string): string =>
    `Step ${step} of ${steps} · ${name}`,
  next: "Next",
  holdOption: "Hold option",
  totalFor: (nights: number): string => `Total · ${countOf(nights, "night")}`,
  unknownTotal: "–",
  saved: {
    option: "Option held",
    confirmed: "Booking confirmed",
    blocked: "Dates blocked",
    edited: "Changes saved",
  },
  noYachts: {
    title: "No yacht to book",
    message: "Add a yacht, or activate one, and it can be booked here.",
    action: "Add a yacht",
  },

  yacht: "Yacht",
  chooseYacht: "Choose a yacht.",
  formerYacht: "No longer in the fleet",
  berths: (count: number): string => countOf(count, "berth"),
  availability: {
    free: (range: string, price: string): string => `Free ${range} · ${price}`,
    taken: (range: string): string => `Taken ${range}`,
    unchecked: (range: string): string => `Not checked for ${range}`,
  },
  blockEnds: { startDate: "From", endDate: "Until" },
  blockReason: "Reason",
  blockReasonHint: "Only your team sees it. Agents see the dates as booked.",
  embarkPort: "From port",
  disembarkPort: "To port",
  checkIn: "Check-in",
  checkOut: "Check-out",
  guests: "Guests",
  ofBerths: (berths: number): string => `of ${berths}`,
  tooManyGuests: (yacht: string, berths: number): string =>
    `${yacht} has only ${countOf(berths, "berth")}.`,
  skipper: "Skipper",
  addPriced: (label: string, price: string): string => `Add ${label}, ${price}`,
  removeSkipper: (label: string): string => `Remove ${label}`,
  skipperNotCharged: "The skipper is not in the price yet.",
  skipperStillCharged: "The price still includes a skipper.",
  hints: {
    startPassed: "The start date has passed.",
    offChangeover: (yacht: string, day: number): string =>
      `${yacht} usually changes over on ${weekdayName(day)}.`,
    otherPort: (port: string, date: string): string =>
      `The previous charter ends in ${port} on ${date}.`,
    noSkipperBerth:
      "The guests take every berth, leaving none for the skipper.",
  },

  taken: (yacht: string): string => `${yacht} is taken on these dates`,
  openClash: (reference: string): string => `Open ${reference}`,
  notSaved: "Not saved: the dates are taken",
  seeAlternatives: "See what is free",
  freeInstead: "Free instead",
  sameDates: (yacht: string): string => `${yacht}, same dates`,
  nearestLater: "Next free dates",
  nearestEarlier: "Free earlier",
  shorter: (nights: number): string => `Shorter, ${countOf(nights, "night")}`,
  lookingForYachts: "Looking for other yachts…",
  noOtherYacht: "No other yacht with enough berths is free on these dates.",
  otherYachtsUnknown: "Other yachts could not be checked.",

  clientName: "Client name",
  enterClientName: "Enter the client's name.",
  clientEmail: "Email",
  clientPhone: "Phone",
  nationality: "Nationality",
  notGiven: "Not given",
  returningClients: "Returning clients",
  lastCharter: (month: string): string => `Last booking ${month}`,
  notes: "Notes",
  notesHint: "For your team. Never on an invoice, and never shown to agents.",
  addBillTo: "Add billing details",
  billTo: "Bill to",
  billToName: "Billing name",
  billToNameHint: "If it is not the client's, such as a company.",
  billToAddress: "Billing address",
  billToTaxId: "Tax ID",
  cancelledHint:
    "A cancelled booking keeps its charter and price. Contact and billing details can still change.",

  status: "Status",
  expiry: "Option expires",
  expiryZone: (zone: string): string =>
    `${zone.replace(/.*\//, "").replaceAll("_", " ")} time`,
  expiryTime: "Time",
  expiryPassed: "Choose a moment in the future.",
  expiryShortcuts: [
    { hours: 24, label: "+1 day" },
    { hours: 72, label: "+3 days" },
    { hours: 168, label: "+1 week" },
  ],
  firstInvoice: {
    option: (total: string): string =>
      `Saving creates a draft invoice for ${total}. Nothing is due until the option is confirmed.`,
    confirmed: (deposit: string, due: string): string =>
      `Saving issues a deposit invoice for ${deposit}, due ${due}.`,
    draftFollows: (total: string): string =>
      `The draft invoice will be for ${total}.`,
    whole: "the total",
    half: "half the total",
    issuedStay: (invoiced: string): string =>
      `${invoiced} is already invoiced. Issued invoices stay as they are.`,
  },
  price: "Price",
  basePrice: "Base price",
  discount: "Discount",
  listPrice: (price: string): string =>
    `The list price for this stay is ${price}. The price you set is kept.`,
  useListPrice: "Use the list price",
  extraTooLarge: "One of the extras comes to too large an amount.",
  noExtras: "None yet. Those you often sell can be listed in Settings.",
  securityDeposit: "Security deposit",
  securityDepositHint: "Refundable, outside the total",
  taxRate: "Tax rate",
  taxRateHint: "Included in every price",
  agent: "Agent",
  noAgent: "None, booked directly",
  agentsUnknown: "The list of agents did not load.",
  commission: "Commission",
  agentEarns: (amount: string): string => `The agent earns ${amount}.`,
  terms: "Deposit, tax and agent",
  summary: "Summary",

  stale: {
    title: "Changed on another device",
    message:
      "What you typed is still here. Keep it to put your changes on top of theirs, then check and save.",
    keep: "Keep my changes",
    discard: "Discard mine",
  },
  openSaved: "Open the saved booking",
};
