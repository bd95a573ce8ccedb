import {
  withYearRepeated,
  yearOf,
  yearOfSeason,
  type Season,
  type Yacht,
} from "@yacht-charter/rules";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Button,
  confirm,
  EmptyState,
  Inline,
  Row,
  RowGroup,
  SaveButton,
  Screen,
  Section,
  toast,
} from "@/components/ui";
import { messageOf, useOnline } from "@/lib/api";
import { yachtsText } from "@/lib/strings/yachts";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { CopySeasonsSheet } from "./copy-seasons-sheet";
import { SeasonSheet } from "./season-sheet";
import { useSaveSeasons } from "./use-save-seasons";
import { WithYacht } from "./with-yacht";

const text = yachtsText.seasons;

export function SeasonPricesScreen(): ReactElement {
  return (
    <WithYacht title={text.title}>
      {(yacht, fleet) => <SeasonPrices yacht={yacht} fleet={fleet} />}
    </WithYacht>
  );
}

function SeasonPrices({
  yacht,
  fleet,
}: {
  yacht: Yacht;
  fleet: Yacht[];
}): ReactElement {
  const format = useFormat();
  const online = useOnline();
  const save = useSaveSeasons(yacht);
  const [editing, setEditing] = useState<{ season?: Season }>();
  const [copyingYear, setCopyingYear] = useState<number>();
  const others = fleet.filter(({ id }) => id !== yacht.id);
  const thisYear = yearOf(useToday());
  const seasonsOf = (year: number): Season[] =>
    yacht.seasons.filter((season) => yearOfSeason(season) === year);
  const priced = [...new Set(yacht.seasons.map(yearOfSeason))];
  // The years on sale lead, however many have passed.
  const years = [
    ...priced.filter((year) => year >= thisYear),
    ...priced.filter((year) => year < thisYear).reverse(),
  ];

  async function repeat(year: number): Promise<void> {
    const seasons = withYearRepeated(yacht.seasons, year);
    if (seasons.length === yacht.seasons.length)
      return toast(text.nothingToCopy);
    const agreed = await confirm({
      title: `${text.copyToYear(year + 1)}?`,
      message: text.copyToYearHint,
      confirmLabel: text.copy,
    });
    if (agreed)
      await save(seasons).then(
        () => toast(text.copiedToYear(year + 1)),
        (error) => toast(messageOf(error), { failed: true }),
      );
  }

  return (
    <Screen
      title={text.title}
      subtitle={yacht.name}
      footer={<SaveButton label={text.add} onPress={() => setEditing({})} />}
    >
      <RowGroup>
        <Row
          title={text.defaultPrice}
          subtitle={text.otherDates}
          value={format.price(yacht.weeklyPrice)}
          onPress={() => router.push(`/yachts/${yacht.id}/edit`)}
        />
      </RowGroup>
      {years.length === 0 && (
        <EmptyState
          icon="sunny-outline"
          title={text.none}
          message={text.noneHint}
        />
      )}
      {years.map((year) => (
        <Section key={year} title={String(year)}>
          <RowGroup>
            {seasonsOf(year).map((season) => (
              <Row
                key={season.startDate}
                title={season.name}
                subtitle={format.range(season)}
                value={format.price(season.weeklyPrice)}
                onPress={() => setEditing({ season })}
              />
            ))}
          </RowGroup>
          <Inline wrap>
            {seasonsOf(year + 1).length < seasonsOf(year).length && (
              <Button
                compact
                grow
                variant="secondary"
                label={text.copyToYear(year + 1)}
                disabled={!online}
                onPress={() => void repeat(year)}
              />
            )}
            {others.length > 0 && year >= thisYear && (
              <Button
                compact
                grow
                variant="secondary"
                label={text.copyToYachts}
                disabled={!online}
                onPress={() => setCopyingYear(year)}
              />
            )}
          </Inline>
        </Section>
      ))}
      {editing && (
        <SeasonSheet
          yacht={yacht}
          season={editing.season}
          onClose={() => setEditing(undefined)}
        />
      )}
      {copyingYear !== undefined && (
        <CopySeasonsSheet
          source={yacht}
          year={copyingYear}
          others={others}
          onClose={() => setCopyingYear(undefined)}
        />
      )}
    </Screen>
  );
}
