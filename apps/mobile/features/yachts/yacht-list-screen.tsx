import { foldText, type Yacht } from "@yacht-charter/rules";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  EmptyState,
  IconButton,
  List,
  Pill,
  QueryState,
  Row,
  Screen,
  SearchBox,
} from "@/components/ui";
import { NoYachts } from "@/features/calendar/no-yachts";
import { useYachts } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { calendarText } from "@/lib/strings/calendar";
import { common } from "@/lib/strings/common";
import { yachtsText } from "@/lib/strings/yachts";
import { useFormat } from "@/lib/use-format";
import { describeYacht } from "./describe-yacht";

const SEARCHABLE_FROM = 10;

export function YachtListScreen(): ReactElement {
  const operator = useMembership().role !== "agent";
  const fleet = useYachts();
  const format = useFormat();
  const [search, setSearch] = useState("");
  const count = fleet.data?.length ?? 0;
  const matches = ({ name, base }: Yacht): boolean =>
    foldText(`${name} ${base}`).includes(foldText(search));
  return (
    <Screen
      title={yachtsText.title}
      subtitle={count > 0 ? calendarText.yachts(count) : undefined}
      back={false}
      scroll={count === 0}
      updatedAt={fleet.dataUpdatedAt}
      actions={
        operator && (
          <IconButton
            variant="primary"
            icon="add"
            label={yachtsText.add}
            onPress={() => router.push("/yachts/new")}
          />
        )
      }
      toolbar={
        (count >= SEARCHABLE_FROM || search !== "") && (
          <SearchBox
            label={yachtsText.search}
            value={search}
            onChange={setSearch}
          />
        )
      }
    >
      <QueryState query={fleet}>
        {(yachts) =>
          yachts.length === 0 ? (
            <NoYachts />
          ) : (
            <List
              items={yachts.filter(matches)}
              keyOf={({ id }) => id}
              empty={<EmptyState icon="search" title={common.noMatches} />}
              renderItem={(yacht) => (
                <Row
                  title={yacht.name}
                  subtitle={describeYacht(yacht)}
                  value={format.price(yacht.weeklyPrice)}
                  trailing={
                    !yacht.active && (
                      <Pill label={calendarText.inactive} tone="neutral" />
                    )
                  }
                  chevron
                  onPress={() => router.push(`/yachts/${yacht.id}`)}
                />
              )}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
