import {
  formatPrice,
  type Money,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { router, useNavigation } from "expo-router";
import type {
  NavigationProp,
  ParamListBase,
} from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import {
  Button,
  Card,
  EmptyState,
  PickerSheet,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { describeYacht } from "@/features/yachts/describe-yacht";
import { useApiQuery, useYachts } from "@/lib/api";
import { switchCompany } from "@/lib/session";
import { agentHomeText } from "@/lib/strings/agent-home";
import { feedText } from "@/lib/strings/feeds";
import { useToday } from "@/lib/use-today";
import { useOperators, type Operator } from "./use-operators";

const text = agentHomeText.fleets;
const SHOWN = 8;

/** An agent's home: each operator with their yachts. */
export function FleetsScreen(): ReactElement {
  const operators = useOperators();
  return (
    <Screen
      title={text.title}
      subtitle={text.operators(operators.length)}
      back={false}
      updatedAt={useYachts().dataUpdatedAt}
    >
      {operators.length === 0 && (
        <EmptyState title={text.noneTitle} message={text.noneMessage} />
      )}
      {operators.map((operator) => (
        <OperatorFleet key={operator.id} operator={operator} />
      ))}
    </Screen>
  );
}

/** Of the seasons still to come. */
function weeklyPrices(
  { weeklyPrice, seasons }: Yacht,
  today: PlainDate,
): Money[] {
  const coming = seasons.filter(({ endDate }) => endDate > today);
  return [weeklyPrice, ...coming.map((season) => season.weeklyPrice)];
}

function OperatorFleet({ operator }: { operator: Operator }): ReactElement {
  const [picking, setPicking] = useState(false);
  const today = useToday();
  const tabs = useNavigation<NavigationProp<ParamListBase>>();
  const fleet = useApiQuery("listYachts", { companyId: operator.id });

  function open(path: string): void {
    switchCompany(operator.id);
    router.navigate(path);
  }

  // A plain link would stack these weeks on the last yacht seen, which may be another operator's.
  function openWeeks(id: string): void {
    switchCompany(operator.id);
    tabs.navigate("yachts", {
      state: { routes: [{ name: "[id]/index", params: { id } }] },
    });
  }

  function priceOf(yacht: Yacht): string {
    const prices = weeklyPrices(yacht, today);
    const lowest = formatPrice(Math.min(...prices), operator.currency);
    return new Set(prices).size > 1 ? text.from(lowest) : lowest;
  }

  function rowOf(yacht: Yacht): ReactElement {
    return (
      <Row
        key={yacht.id}
        title={yacht.name}
        subtitle={describeYacht(yacht)}
        value={priceOf(yacht)}
        trailing={<Text variant="caption">{text.perWeek}</Text>}
        onPress={() => openWeeks(yacht.id)}
      />
    );
  }

  const availability = {
    label: text.availability,
    "aria-label": text.availabilityOf(operator.name),
    onPress: () => open("/"),
  };
  return (
    <Section title={operator.name} action={availability}>
      <QueryState query={fleet}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <Text variant="caption">{text.noYachts}</Text>
            </Card>
          ) : (
            <RowGroup>
              {items.slice(0, SHOWN).map(rowOf)}
              {items.length > SHOWN && (
                <Button
                  variant="link"
                  label={text.showAll(items.length)}
                  onPress={() => setPicking(true)}
                />
              )}
              <Row
                icon="calendar-outline"
                title={feedText.title}
                onPress={() => open("/settings/feeds")}
              />
            </RowGroup>
          )
        }
      </QueryState>
      {picking && (
        <PickerSheet
          title={operator.name}
          choices={(fleet.data?.items ?? []).map((yacht) => ({
            value: yacht.id,
            label: yacht.name,
            detail: `${describeYacht(yacht)}\n${priceOf(yacht)} ${text.perWeek}`,
          }))}
          onSelect={openWeeks}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
