import { foldText } from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { common } from "@/lib/strings/common";
import { selectedState } from "../chip";
import { EmptyState } from "../empty-state";
import { Icon } from "../icon";
import { RowGroup } from "../layout";
import { List } from "../list";
import { Row } from "../row";
import { SearchBox } from "../search-box";
import { Sheet } from "./sheet";

const SEARCHABLE_FROM = 13;

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  disabled?: boolean;
}

export interface PickerSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

/** Picks one of a list. A long list gets a search box. */
export function PickerSheet<Value>({
  title,
  choices,
  value,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState("");
  const nothing = <EmptyState icon="search" title={common.noMatches} />;
  const rowOf = (choice: Choice<Value>): ReactElement => (
    <Row
      title={choice.label}
      subtitle={choice.detail}
      disabled={choice.disabled}
      chevron={false}
      {...selectedState(choice.value === value)}
      trailing={
        choice.value === value && <Icon name="checkmark" color="accent" />
      }
      onPress={() => {
        onClose();
        onSelect(choice.value);
      }}
    />
  );

  if (choices.length < SEARCHABLE_FROM)
    return (
      <Sheet title={title} onClose={onClose}>
        {choices.length === 0 ? (
          nothing
        ) : (
          <RowGroup>
            {choices.map((choice) => (
              <View key={String(choice.value)}>{rowOf(choice)}</View>
            ))}
          </RowGroup>
        )}
      </Sheet>
    );

  const wanted = foldText(search);
  const matches = wanted
    ? choices.filter(({ label, detail = "" }) =>
        foldText(`${label} ${detail}`).includes(wanted),
      )
    : choices;
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <View style={styles.search}>
        <SearchBox label={common.search} value={search} onChange={setSearch} />
      </View>
      <List
        key={wanted}
        items={matches}
        keyOf={(choice) => String(choice.value)}
        renderItem={rowOf}
        empty={nothing}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md },
});
