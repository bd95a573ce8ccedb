import { describePeriod, type ReportPeriod } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { SaveButton, Sheet, Text } from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { shareFile } from "@/lib/files";
import { agentsText } from "@/lib/strings/agents";
import { PeriodChips } from "./period-chips";

const text = agentsText.statement;

export function StatementSheet({
  agentLinkId,
  initialPeriod,
  onClose,
}: {
  agentLinkId: string;
  initialPeriod: ReportPeriod;
  onClose: () => void;
}): ReactElement {
  const [period, setPeriod] = useState(initialPeriod);
  const [error, setError] = useState<unknown>(null);
  const pdf = useApiMutation("getStatementPdf");
  const csv = useApiMutation("getStatementCsv");

  function share(download: typeof pdf): void {
    setError(null);
    download
      .mutateAsync({ params: { id: agentLinkId }, query: period })
      .then(shareFile)
      .catch(setError);
  }

  return (
    <Sheet
      title={text.title}
      subtitle={describePeriod(period)}
      onClose={onClose}
      error={error}
      footer={
        <>
          <SaveButton
            variant="secondary"
            label={text.csv}
            busy={csv.isPending}
            onPress={() => share(csv)}
          />
          <SaveButton
            label={text.pdf}
            busy={pdf.isPending}
            onPress={() => share(pdf)}
          />
        </>
      }
    >
      <PeriodChips period={period} onChange={setPeriod} />
      <Text variant="small" color="muted">
        {text.hint}
      </Text>
    </Sheet>
  );
}
