import { formatPrice, type Yacht } from "@yacht-charter/rules";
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
import { useOperators, type Operator } from "./use-operators";

const text = agentHomeText.fleets;
const SHOWN_AT_FIRST = 8;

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

const lowestPrice = ({ weeklyPrice, seasons }: Yacht): number =>
  Math.min(weeklyPrice, ...seasons.map((season) => season.weeklyPrice));

function OperatorFleet({ operator }: { operator: Operator }): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const tabs = useNavigation<NavigationProp<ParamListBase>>();
  const fleet = useApiQuery("listYachts", { companyId: operator.id });

  function open(path: string): void {
    switchCompany(operator.id);
    router.navigate(path);
  }

  // A plain link would stack these weeks on the last yacht seen, which may be another operator's.
  function openWeeks({ id }: Yacht): void {
    switchCompany(operator.id);
    tabs.navigate("yachts", {
      state: { routes: [{ name: "[id]/index", params: { id } }] },
    });
  }

  function rowOf(yacht: Yacht): ReactElement {
    const price = formatPrice(lowestPrice(yacht), operator.currency);
    return (
      <Row
        key={yacht.id}
        title={yacht.name}
        subtitle={describeYacht(yacht)}
        value={yacht.seasons.length > 0 ? text.from(price) : price}
        trailing={<Text variant="caption">{text.perWeek}</Text>}
        chevron
        onPress={() => openWeeks(yacht)}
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
              {(expanded ? items : items.slice(0, SHOWN_AT_FIRST)).map(rowOf)}
              {!expanded && items.length > SHOWN_AT_FIRST && (
                <Button
                  variant="link"
                  label={text.showAll(items.length)}
                  onPress={() => setExpanded(true)}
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
    </Section>
  );
}
