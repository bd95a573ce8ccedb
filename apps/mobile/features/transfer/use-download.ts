import type { ExportQuery } from "@yacht-charter/protocol";
import { useMutation } from "@tanstack/react-query";
import { toast } from "@/components/ui";
import { messageOf, useApiMutation } from "@/lib/api";
import { shareFile } from "@/lib/files";

export type ExportRoute =
  "exportBookings" | "exportInvoices" | "exportPayments";

export interface FileDownload {
  start: (query: ExportQuery) => void;
  busy: boolean;
}

/** Fetches a CSV file and hands it to the share sheet. */
export function useDownload(
  route: ExportRoute | "getYachtsTemplate" | "getBookingsTemplate",
): FileDownload {
  const download = useApiMutation(route);
  const { mutate, isPending } = useMutation({
    mutationFn: async (query: ExportQuery) =>
      shareFile(await download.mutateAsync({ query })),
    onError: (error) => toast(messageOf(error), { failed: true }),
  });
  return { start: mutate, busy: isPending };
}
