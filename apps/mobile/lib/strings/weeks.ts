import { countOf, type PaymentStatus } from "@yacht-charter/rules";

const payment: Record<PaymentStatus, string> = {
  unpaid: "unpaid",
  partial: "part paid",
  paid: "paid",
  overdue: "payment overdue",
};

export const weeksText = {
  title: "Weeks",
  switchYacht: "Switch yacht",
  prices: "Prices",
  edit: "Edit yacht",
  inactive: "This yacht is inactive, so it takes no new bookings.",
  weeksSold: "Weeks sold",
  salesIn: (year: number): string => `Sales ${year}`,
  nextFree: "Next free",
  unknown: "–",
  earlier: "Earlier weeks",
  later: "Later weeks",
  goToDate: "Go to date",
  goToDateFrom: (range: string): string => `${range}, go to date`,
  free: "Free",
  nightsFree: (count: number): string => `${countOf(count, "night")} free`,
  defaultPrice: "Default price",
  book: "Book",
  request: "Request",
  blocked: (reason: string): string => `Blocked: ${reason}`,
  expires: (when: string): string => `expires ${when}`,
  payment,
};
