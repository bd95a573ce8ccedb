import type { InvoiceView } from "@yacht-charter/protocol";
import { fillableDetails } from "@yacht-charter/rules";
import { toast } from "@/components/ui";
import { messageOf, useApiMutation } from "@/lib/api";
import { reportError } from "@/lib/crash-reports";
import { shareFile } from "@/lib/files";
import { sending } from "@/lib/strings/invoicing";

const EXPECTED_DETAILS = ["address", "taxId", "iban"] as const;

/** Names the seller's details that a client would miss on this invoice, if any. */
export function missingDetailsHint(invoice: InvoiceView): string | null {
  const missing = EXPECTED_DETAILS.filter(
    (detail) => invoice.snapshot.seller[detail] === "",
  ).map((detail) => fillableDetails.seller[detail]);
  // A void invoice takes no more details.
  return missing.length > 0 && invoice.status !== "void"
    ? sending.missingDetails(missing)
    : null;
}

export interface InvoiceSharing {
  /** Never throws: a failure is shown as a toast. */
  share: (invoice: InvoiceView) => Promise<void>;
  busy: boolean;
}

export function useShareInvoice(): InvoiceSharing {
  const pdf = useApiMutation("getInvoicePdf");
  async function share(invoice: InvoiceView): Promise<void> {
    try {
      await shareFile(await pdf.mutateAsync({ params: { id: invoice.id } }));
      const hint = missingDetailsHint(invoice);
      if (hint) toast(hint);
    } catch (error) {
      reportError(error);
      toast(messageOf(error), { failed: true });
    }
  }
  return { share, busy: pdf.isPending };
}
