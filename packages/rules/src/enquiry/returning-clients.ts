import * as z from "zod";
import { foldText } from "../format.ts";
import { bookingTermsSchema } from "../records/booking.ts";
import { matchesSearch } from "../search.ts";

/** What a new booking can take over from an earlier one of the same client. */
export const clientDetailsSchema = bookingTermsSchema.pick({
  clientName: true,
  clientEmail: true,
  clientPhone: true,
  nationality: true,
  billToName: true,
  billToAddress: true,
  billToTaxId: true,
});
export type ClientDetails = z.infer<typeof clientDetailsSchema>;

export const returningClientSchema = clientDetailsSchema.extend({
  /** Of their latest booking that has these details. */
  startDate: z.iso.date(),
});
export type ReturningClient = z.infer<typeof returningClientSchema>;

const MAX_SUGGESTIONS = 5;

/** The words that a client's name must hold, in any order. */
export function nameWords(typed: string): string[] {
  return foldText(typed).split(" ").filter(Boolean);
}

/**
 * The distinct clients whose name matches, from bookings that come latest first.
 * Namesakes are told apart by email address, or else by phone number.
 */
export function returningClients(
  bookings: readonly ReturningClient[],
  typed: string,
): ReturningClient[] {
  const words = nameWords(typed);
  const matches = bookings
    .map((client) => ({
      client,
      name: foldText(client.clientName),
      contact:
        client.clientEmail.toLowerCase() ||
        client.clientPhone.replace(/\D/g, ""),
    }))
    .filter(
      ({ name }) => name && words.every((word) => matchesSearch(name, word)),
    );
  const reachable = new Set(
    matches.filter(({ contact }) => contact).map(({ name }) => name),
  );

  const distinct = new Map<string, ReturningClient>();
  for (const { client, name, contact } of matches) {
    const key = `${name}\n${contact}`;
    if (!distinct.has(key) && (contact || !reachable.has(name)))
      distinct.set(key, client);
  }
  return [...distinct.values()]
    .slice(0, MAX_SUGGESTIONS)
    .map((client) => returningClientSchema.parse(client));
}
