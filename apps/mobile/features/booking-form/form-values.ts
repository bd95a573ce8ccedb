import {
  bookingTermsInput,
  field,
  type BookingDetail,
} from "@yacht-charter/protocol";
import {
  bookingTermsSchema,
  bookingTotal,
  type Booking,
  type BookingTerms,
  type Money,
  type Quote,
} from "@yacht-charter/rules";
import type { UseFormReturn } from "react-hook-form";
import * as z from "zod";
import { bookingForm as text } from "@/lib/strings/booking-form";

export interface BookingValues extends BookingTerms, Quote {
  status: Booking["createdAs"];
}

const terms = bookingTermsInput.extend({
  yachtId: z.string().min(1, text.chooseYacht),
});

/** A block ignores whatever was typed for a client before the switch. */
export const bookingFormSchema = z.preprocess(
  (values: BookingValues) => values,
  z.discriminatedUnion("status", [
    terms.extend({
      status: z.enum(["option", "confirmed"]),
      clientName: field.line.min(1, text.enterClientName),
    }),
    terms
      .pick({ yachtId: true, startDate: true, endDate: true, notes: true })
      .extend({ status: z.literal("blocked") }),
  ]),
);
export type CheckedValues = z.output<typeof bookingFormSchema>;
export type BookingFormState = UseFormReturn<
  BookingValues,
  unknown,
  CheckedValues
>;

export const steps = ["charter", "client", "price"] as const;
export type Step = (typeof steps)[number];

export const fieldsOfStep: Record<Step, (keyof BookingValues)[]> = {
  charter: [
    "yachtId",
    "startDate",
    "endDate",
    "checkInTime",
    "checkOutTime",
    "embarkPort",
    "disembarkPort",
    "guests",
    "skipper",
  ],
  client: [
    "clientName",
    "clientEmail",
    "clientPhone",
    "nationality",
    "notes",
    "billToName",
    "billToAddress",
    "billToTaxId",
  ],
  price: [
    "status",
    "optionExpiresAt",
    "basePrice",
    "discountPct",
    "extras",
    "securityDeposit",
    "taxRatePct",
    "agentLinkId",
    "commissionPct",
  ],
};

/** The first step that holds one of these fields, given as paths such as `extras.0.amount`. */
export function firstStepWith(paths: readonly string[]): Step | undefined {
  const names = paths.map((path) => path.split(".")[0]);
  return steps.find((step) =>
    fieldsOfStep[step].some((name) => names.includes(name)),
  );
}

/** Sets several fields as if the user had. */
export function fill(
  form: BookingFormState,
  values: Partial<BookingValues>,
): void {
  for (const name of Object.keys(values) as (keyof BookingValues)[])
    form.setValue(name, values[name] as never, { shouldDirty: true });
}

const priceTerms = terms.pick({
  yachtId: true,
  basePrice: true,
  discountPct: true,
});

/** Nothing without a yacht, or while the price or the discount is not one clear, allowed number. */
export function totalOf(
  values: Pick<
    BookingTerms,
    "yachtId" | "basePrice" | "discountPct" | "extras"
  >,
): Money | undefined {
  return priceTerms.safeParse(values).success
    ? bookingTotal(values)
    : undefined;
}

/** A saved booking's price was agreed, so no change of dates replaces it. */
export function valuesOf(booking: BookingDetail): BookingValues {
  return {
    ...bookingTermsSchema.parse(booking),
    status: booking.status === "cancelled" ? booking.createdAs : booking.status,
    priceFixed: true,
    guestsFixed: true,
  };
}
