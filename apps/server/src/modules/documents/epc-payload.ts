import type { InvoiceSnapshot, Money } from "@yacht-charter/rules";

const MAX_NAME_LENGTH = 70;
const MAX_PAYLOAD_BYTES = 331;

/** A SEPA credit transfer as banking apps scan it: EPC069-12, version 002, in UTF-8. */
export function epcPayload(
  { name, iban, bic }: InvoiceSnapshot["seller"],
  euros: Money,
  remittance: string,
): string {
  const [purpose, creditorReference] = ["", ""];
  const payloadTo = (beneficiary: string[]): string =>
    [
      ...["BCD", "002", "1", "SCT"],
      bic,
      beneficiary.join(""),
      iban,
      `EUR${euros.toFixed(2)}`,
      purpose,
      creditorReference,
      remittance,
    ].join("\n");
  const letters = [...name].slice(0, MAX_NAME_LENGTH);
  while (Buffer.byteLength(payloadTo(letters)) > MAX_PAYLOAD_BYTES)
    letters.pop();
  return payloadTo(letters);
}
