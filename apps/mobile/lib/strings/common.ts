import { countOf } from "@yacht-charter/rules";
import { format } from "date-fns/format";

function ageOf(moment: number): string {
  const minutes = Math.floor((Date.now() - moment) / 60_000);
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${countOf(minutes, "minute")} ago`;
  const hours = Math.floor(minutes / 60);
  return `${hours < 48 ? countOf(hours, "hour") : countOf(Math.floor(hours / 24), "day")} ago`;
}

export const common = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  done: "Done",
  save: "Save",
  sharePaid: "Share paid",
  retry: "Try again",
  loading: "Loading",
  loadMore: "Load more",
  loadFailed: "This did not load",
  notAvailable: "Not available",
  neverLoaded: "Not loaded yet",
  neverLoadedHint:
    "This was not saved on this device. It will load when you are back online.",
  lastUpdated: (moment: number): string =>
    `Last updated ${format(moment, "EEE d MMM, HH:mm")} (${ageOf(moment)})`,
  unexpected: "Something went wrong. Try again.",
  noAnswer:
    "No answer came, so this may or may not have gone through. It is safe to try again.",
  checkFields: "Check the fields marked in red.",
  search: "Search",
  clearSearch: "Clear search",
  noMatches: "Nothing matches",
  choose: "Choose",
  chooseDate: "Choose a date.",
  hour: "Hour",
  minutes: "Minutes",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  previousYear: "Previous year",
  nextYear: "Next year",
  fewer: (label: string): string => `Fewer ${label.toLowerCase()}`,
  more: (label: string): string => `More ${label.toLowerCase()}`,
  whichNumber: "Which do you mean?",
  unreadableNumber: "Enter a number with 2 decimals at most, such as 12.50.",
  discardChanges: {
    title: "Discard your changes?",
    message: "What you entered has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    danger: true,
  },
};

export const repeatedEntryText = {
  names: {
    recordPayment: "payment",
    recordRefund: "refund",
    recordPayout: "payout",
    createInvoice: "invoice",
    creditInvoice: "credit note",
  },
  title: (name: string): string => `Is this the same ${name}?`,
  message: (name: string, amount: string, when: string): string =>
    `Your ${name} of ${amount} on ${when} got no answer, so it may already be saved. If this is the same one, it will count only once.`,
  same: (name: string): string => `Same ${name}`,
  another: (name: string): string => `Another ${name}`,
  notSent: (name: string): string => `This ${name} has not been sent.`,
};
