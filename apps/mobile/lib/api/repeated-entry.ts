import { isBookingDetail, type RouteName } from "@yacht-charter/protocol";
import {
  formatInstant,
  formatMoney,
  Refusal,
  sumAmounts,
  type Money,
} from "@yacht-charter/rules";
import { ask } from "../overlays";
import type { Scope } from "../session/hooks";
import { session } from "../session/state";
import { repeatedEntryText as text } from "../strings/common";
import { cachedBookings } from "./shared-queries";
import { unansweredWrites, type UnansweredWrite } from "./unanswered-writes";

/** The server cannot tell one of these, entered twice, from two that are alike. A second booking would clash. */
type MoneyRoute = keyof typeof text.names;

interface MoneyRequest {
  params?: { id: string };
  body: {
    invoiceId?: string;
    bookingId?: string;
    amount?: Money;
    lines?: { amount: Money }[];
  };
}

type MoneyEntry = Omit<UnansweredWrite, "key"> & { route: MoneyRoute };

const isMoneyRoute = (route: RouteName): route is MoneyRoute =>
  route in text.names;

/** If the first try paid one invoice off, the payment sheet offers the booking's next one. */
function bookingOf(scope: Scope, invoiceId: string): string | undefined {
  return cachedBookings(scope).find(
    (booking) =>
      isBookingDetail(booking) &&
      booking.invoices.some(({ id }) => id === invoiceId),
  )?.id;
}

export function moneyEntryOf(
  scope: Scope,
  route: RouteName,
  request: object,
): MoneyEntry | undefined {
  if (!isMoneyRoute(route)) return undefined;
  const { params, body } = request as MoneyRequest;
  const id = params?.id ?? body.invoiceId ?? body.bookingId ?? "";
  return {
    userId: scope.userId,
    route,
    subject: bookingOf(scope, id) ?? id,
    amount: body.amount ?? sumAmounts(body.lines ?? []),
    sentAt: new Date().toISOString(),
  };
}

/**
 * The unanswered write that this entry repeats, if any. Only the user knows whether a second 500 is
 * the first one again or another guest's, so they are asked. Throws if they would rather look first.
 */
export async function earlierTryOf(
  entry: MoneyEntry,
): Promise<UnansweredWrite | undefined> {
  const alike = (await unansweredWrites()).filter(
    ({ userId, route, subject }) =>
      userId === entry.userId &&
      route === entry.route &&
      subject === entry.subject,
  );
  const earlier =
    alike.find(({ amount }) => amount === entry.amount) ?? alike[0];
  const company = session.get().membership;
  if (!earlier || !company) return undefined;

  const name = text.names[entry.route];
  const answer = await ask({
    title: text.title(name),
    message: text.message(
      name,
      formatMoney(earlier.amount, company.currency),
      formatInstant(earlier.sentAt, company.timeZone),
    ),
    confirmLabel: text.same(name),
    otherLabel: text.another(name),
  });
  if (answer === "cancel") throw new Refusal("unavailable", text.notSent(name));
  return answer === "confirm" ? earlier : undefined;
}
