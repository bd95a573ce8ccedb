import {
  daysBetween,
  earlier,
  later,
  nightsOf,
  overlaps,
  type DateRange,
} from "./dates.ts";
import { countOf } from "./format.ts";
import {
  add,
  netOf,
  percentOf,
  scale,
  subtract,
  sum,
  sumAmounts,
  type Money,
} from "./money.ts";
import type { Booking, BookingTerms, Extra } from "./records/booking.ts";
import type { CatalogExtra, ExtraUnit } from "./records/company.ts";
import type { InvoiceLine } from "./records/invoice.ts";
import type { Yacht } from "./records/yacht.ts";

type PriceTerms = Pick<BookingTerms, "basePrice" | "discountPct" | "extras">;
type Party = DateRange & { guests: number };

/** Each night at a seventh of its season's weekly price, rounded once. */
export function listPrice(
  yacht: Pick<Yacht, "weeklyPrice" | "seasons">,
  stay: DateRange,
): Money {
  const seasonSurcharges = yacht.seasons
    .filter((season) => overlaps(season, stay))
    .map((season) =>
      scale(
        subtract(season.weeklyPrice, yacht.weeklyPrice),
        daysBetween(
          later(season.startDate, stay.startDate),
          earlier(season.endDate, stay.endDate),
        ),
      ),
    );
  return scale(
    sum([scale(yacht.weeklyPrice, nightsOf(stay)), ...seasonSurcharges]),
    1,
    7,
  );
}

export function extraAmount(
  unitPrice: Money,
  unit: ExtraUnit,
  party: Party,
): Money {
  const nights = nightsOf(party);
  switch (unit) {
    case "booking":
      return unitPrice;
    case "night":
      return scale(unitPrice, nights);
    case "week":
      return scale(unitPrice, nights, 7);
    case "person":
      return scale(unitPrice, party.guests);
    case "person_night":
      return scale(unitPrice, party.guests * nights);
  }
}

export function extraFromCatalog(item: CatalogExtra, party: Party): Extra {
  const { label, price, unit, taxRatePct, payAtBase } = item;
  return {
    label,
    amount: extraAmount(price, unit, party),
    taxRatePct,
    payAtBase,
    unit,
    unitPrice: price,
  };
}

function charterPrice(terms: Omit<PriceTerms, "extras">): Money {
  return percentOf(terms.basePrice, subtract(100, terms.discountPct));
}

export function bookingTotal(terms: PriceTerms): Money {
  return add(charterPrice(terms), sumAmounts(terms.extras));
}

export function depositOf(total: Money): Money {
  return scale(total, 1, 2);
}

/** Charter, discount and extras, each at its tax rate. The lines add up to the total. */
export function priceBreakdown(
  terms: PriceTerms & DateRange & { taxRatePct: number },
): InvoiceLine[] {
  const line = (label: string, amount: Money): InvoiceLine => ({
    label,
    amount,
    taxRatePct: terms.taxRatePct,
    payAtBase: false,
  });
  const discount = subtract(charterPrice(terms), terms.basePrice);
  return [
    line(`Charter, ${countOf(nightsOf(terms), "night")}`, terms.basePrice),
    ...(discount === 0
      ? []
      : [line(`Discount ${terms.discountPct}%`, discount)]),
    ...terms.extras.map((extra) => ({
      ...line(extra.label, extra.amount),
      taxRatePct: extra.taxRatePct ?? terms.taxRatePct,
      payAtBase: extra.payAtBase ?? false,
    })),
  ];
}

type CommissionTerms = PriceTerms &
  Pick<Booking, "taxRatePct" | "commissionBase" | "commissionPct">;

/** The amount that the commission rate applies to, as a statement shows it. */
export function commissionBaseAmount(terms: CommissionTerms): Money {
  if (terms.commissionBase === "total") return bookingTotal(terms);
  const charter = charterPrice(terms);
  return terms.commissionBase === "charter"
    ? charter
    : netOf(charter, terms.taxRatePct);
}

export function commissionOf(terms: CommissionTerms): Money {
  return percentOf(commissionBaseAmount(terms), terms.commissionPct);
}
