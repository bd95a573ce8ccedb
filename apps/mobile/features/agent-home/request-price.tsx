import {
  listPrice,
  nightsOf,
  OPTION_HOURS,
  type DateRange,
  type Yacht,
} from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { Card, KeyValue, Text } from "@/components/ui";
import { useMembership } from "@/lib/session";
import { agentHomeText } from "@/lib/strings/agent-home";
import { useFormat } from "@/lib/use-format";

const text = agentHomeText.request;

export function RequestPrice({
  yacht,
  dates,
}: {
  yacht: Yacht;
  dates: DateRange;
}): ReactElement {
  const { money } = useFormat();
  const operator = useMembership().name;
  return (
    <Card>
      <KeyValue
        strong
        label={text.listPrice(nightsOf(dates))}
        value={money(listPrice(yacht, dates))}
      />
      <Text variant="caption">{text.hint(operator, OPTION_HOURS)}</Text>
    </Card>
  );
}
