import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addInvoice,
  book,
  creditInvoice,
  newCompany,
  newYacht,
  priceBreakdown,
  proposeBalance,
  scale,
  totalsByRate,
  withBlanksFilled,
} from "../src/index.ts";

let ids = 0;
const now = "2027-03-10T09:00:00.000Z";
const founding = {
  name: "Adria Sails",
  email: "",
  currency: "EUR",
  invoicePrefix: "ADR",
  taxRatePct: 13,
  timeZone: "UTC",
};
const occasion = {
  company: newCompany(founding, "company", now),
  by: "owner",
  now,
  today: "2027-03-10",
  newId: () => String(ids++),
};
const yacht = newYacht(
  {
    name: "Aurora",
    base: "Split",
    berths: 8,
    weeklyPrice: 5600.01,
    active: true,
  },
  occasion,
);

const terms = {
  status: "confirmed",
  startDate: "2027-06-05",
  endDate: "2027-06-12",
  clientName: "Novak",
  guests: 2,
};

const extra = fc.record({
  label: fc.constant("Extra"),
  amount: fc
    .integer({ min: -20_000, max: 300_000 })
    .map((cents) => cents / 100),
  taxRatePct: fc.constantFrom(null, 0, 5.5, 25),
  payAtBase: fc.boolean(),
});
const step = fc.record({
  action: fc.constantFrom("invoice", "credit", "reinvoice"),
  percent: fc.integer({ min: 1, max: 100 }),
  pick: fc.nat(),
});
const grossByRate = (lines) =>
  totalsByRate(lines).flatMap(({ taxRatePct, gross }) =>
    gross === 0 ? [] : [[taxRatePct, gross]],
  );

test("however it is invoiced and credited, a fully invoiced booking adds up to its gross at each rate", () => {
  fc.assert(
    fc.property(
      fc.array(extra, { maxLength: 6 }),
      fc.array(step, { maxLength: 8 }),
      (extras, steps) => {
        let ledger = book(
          { ...terms, extras },
          { yacht, agent: null },
          occasion,
        );
        for (const { action, percent, pick } of [
          ...steps,
          { action: "invoice", percent: 100, pick: 0 },
        ]) {
          const invoice = ledger.invoices[pick % ledger.invoices.length];
          const room =
            action === "invoice"
              ? proposeBalance(ledger, occasion.today).amount
              : invoice.balance;
          const amount = scale(room, percent, 100);
          if (amount === 0) continue;
          ledger =
            action === "invoice"
              ? addInvoice(ledger, { amount }, occasion)
              : creditInvoice(
                  ledger,
                  invoice.id,
                  {
                    amount,
                    reason: "Agreed",
                    reinvoice: action === "reinvoice",
                  },
                  occasion,
                );
        }
        expect(ledger.booking.uninvoicedAmount).toBe(0);
        expect(
          grossByRate(ledger.invoices.flatMap(({ lines }) => lines)),
        ).toEqual(grossByRate(priceBreakdown(ledger.booking)));
      },
    ),
    { seed: 2027, numRuns: 1000 },
  );
});

test("a blank BIC is filled in only beside the IBAN that it belongs to", () => {
  const bankingAt = (iban, bic) => ({
    ...occasion,
    company: { ...occasion.company, iban, bic },
  });
  const ledger = book(terms, { yacht, agent: null }, bankingAt("HR-OLD", ""));
  const sellerAfter = (iban) =>
    withBlanksFilled(ledger, bankingAt(iban, "ZABAHR2X")).invoices[0].snapshot
      .seller;

  expect(sellerAfter("HR-OLD")).toMatchObject({
    iban: "HR-OLD",
    bic: "ZABAHR2X",
  });
  expect(sellerAfter("HR-NEW")).toMatchObject({ iban: "HR-OLD", bic: "" });
});
