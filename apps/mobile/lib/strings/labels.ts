import type {
  BookingStatus,
  ExtraUnit,
  InvoiceStatus,
  PaymentMethod,
  PaymentStatus,
  Role,
  YachtType,
} from "@yacht-charter/rules";
import type { Tone } from "@yacht-charter/theme";

/** The props of a status's `Pill`. */
export interface StatusLook {
  label: string;
  tone: Tone;
}

/** `booked` is how an agent sees someone else's booking or block. */
export const bookingStatusLooks: Record<BookingStatus | "booked", StatusLook> =
  {
    option: { label: "Option", tone: "warning" },
    confirmed: { label: "Confirmed", tone: "confirmed" },
    booked: { label: "Booked", tone: "confirmed" },
    blocked: { label: "Blocked", tone: "neutral" },
    cancelled: { label: "Cancelled", tone: "neutral" },
  };

export const paymentStatusLooks: Record<PaymentStatus, StatusLook> = {
  unpaid: { label: "Unpaid", tone: "neutral" },
  partial: { label: "Partial", tone: "warning" },
  paid: { label: "Paid", tone: "success" },
  overdue: { label: "Overdue", tone: "danger" },
};

export const invoiceStatusLooks: Record<InvoiceStatus, StatusLook> = {
  draft: { label: "Draft", tone: "neutral" },
  issued: { label: "Issued", tone: "confirmed" },
  partial: paymentStatusLooks.partial,
  paid: paymentStatusLooks.paid,
  overdue: paymentStatusLooks.overdue,
  void: { label: "Void", tone: "neutral" },
};

export const yachtTypeLabels: Record<YachtType, string> = {
  monohull: "Monohull",
  catamaran: "Catamaran",
  motor: "Motor",
  gulet: "Gulet",
};

export const paymentMethodLabels: Record<PaymentMethod, string> = {
  bank_transfer: "Bank transfer",
  card: "Card",
  cash: "Cash",
  other: "Other",
};

export const extraUnitLabels: Record<ExtraUnit, string> = {
  booking: "Per booking",
  night: "Per night",
  week: "Per week",
  person: "Per person",
  person_night: "Per person per night",
};

export const roleLabels: Record<Role, string> = {
  owner: "Owner",
  staff: "Staff",
  agent: "Agent",
};

const WEEKDAYS = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

/** 0 is Sunday. */
export const weekdayName = (day: number): string => WEEKDAYS[day] ?? "";
export const shortWeekdayName = (day: number): string =>
  weekdayName(day).slice(0, 3);

export const weekdayChoices = [1, 2, 3, 4, 5, 6, 0].map((value) => ({
  value,
  label: weekdayName(value),
}));

/** A table of labels as the choices of a select field. */
export function choicesOf<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
  }));
}
