import type { PayoutView } from "@yacht-charter/protocol";
import { payoutTitle, type ReportPeriod } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  EmptyState,
  PagedList,
  Pill,
  Row,
  RowGroup,
  Section,
} from "@/components/ui";
import { useApiPages, useApiQuery } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { agentsText } from "@/lib/strings/agents";
import { performanceText as text } from "@/lib/strings/performance";
import { useFormat } from "@/lib/use-format";
import { openFigure } from "./figures";
import { PayoutSheet } from "./payout-sheet";

const SHOWN = 3;

interface PayoutsProps {
  agentLinkId: string;
  period: ReportPeriod;
}

/** The sheet lives outside the rows, which a list recycles. */
function usePayoutRows(): {
  rowOf: (payout: PayoutView) => ReactElement;
  sheet: ReactElement | null;
} {
  const format = useFormat();
  const isOperator = useMembership().role !== "agent";
  const [open, setOpen] = useState<PayoutView | null>(null);
  return {
    rowOf: (payout) => (
      <Row
        key={payout.id}
        title={payoutTitle(payout)}
        subtitle={[format.date(payout.date), payout.reference]
          .filter(Boolean)
          .join(" · ")}
        value={format.money(payout.amount)}
        trailing={
          payout.reversed && (
            <Pill label={agentsText.payout.reversedLabel} tone="neutral" />
          )
        }
        chevron={false}
        onPress={isOperator ? () => setOpen(payout) : undefined}
      />
    ),
    sheet: open && <PayoutSheet payout={open} onClose={() => setOpen(null)} />,
  };
}

/** Draws nothing where there are none. */
export function LatestPayouts({
  agentLinkId,
  period,
}: PayoutsProps): ReactElement | null {
  const { rowOf, sheet } = usePayoutRows();
  const { data } = useApiQuery("listPayouts", {
    params: { id: agentLinkId },
    query: { ...period, limit: SHOWN },
  });
  if (!data?.items.length) return null;
  const seeAll = {
    label: text.seeAll,
    onPress: () => openFigure(agentLinkId, "paidOut", period),
  };
  return (
    <Section title={text.payouts} action={data.nextCursor ? seeAll : undefined}>
      <RowGroup>{data.items.map(rowOf)}</RowGroup>
      {sheet}
    </Section>
  );
}

export function PayoutList({
  agentLinkId,
  period,
  header,
}: PayoutsProps & { header: ReactElement }): ReactElement {
  const { rowOf, sheet } = usePayoutRows();
  const payouts = useApiPages("listPayouts", {
    params: { id: agentLinkId },
    query: period,
  });
  return (
    <>
      <PagedList
        query={payouts}
        header={header}
        keyOf={({ id }) => id}
        renderItem={rowOf}
        empty={<EmptyState icon="cash-outline" title={text.noPayouts} />}
      />
      {sheet}
    </>
  );
}
