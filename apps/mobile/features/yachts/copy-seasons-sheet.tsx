import type { Yacht } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  Button,
  Icon,
  List,
  Row,
  SaveButton,
  selectedState,
  Sheet,
  SwitchBox,
  Text,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { yachtsText } from "@/lib/strings/yachts";
import { describeYacht } from "./describe-yacht";

const text = yachtsText.seasons;

export interface CopySeasonsSheetProps {
  source: Yacht;
  year: number;
  others: readonly Yacht[];
  onClose: () => void;
}

export function CopySeasonsSheet({
  source,
  year,
  others,
  onClose,
}: CopySeasonsSheetProps): ReactElement {
  const [yachtIds, setYachtIds] = useState<string[]>([]);
  const [proportional, setProportional] = useState(true);
  const copy = useApiMutation("copySeasons");
  const all = yachtIds.length === others.length;

  function submit(): void {
    copy.mutate(
      { params: { id: source.id }, body: { yachtIds, year, proportional } },
      {
        onSuccess() {
          toast(text.copiedTo(yachtIds.length));
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      title={text.copyToYachts}
      scroll={false}
      onClose={onClose}
      error={copy.error}
      footer={
        <>
          <Button
            variant="secondary"
            label={all ? text.selectNone : text.selectAll}
            onPress={() => setYachtIds(all ? [] : others.map(({ id }) => id))}
          />
          <SaveButton
            label={
              yachtIds.length > 0 ? text.copyTo(yachtIds.length) : text.copy
            }
            disabled={yachtIds.length === 0}
            busy={copy.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <List
        header={
          <>
            <Text variant="small" color="muted">
              {text.copyToYachtsHint(source.name, year)}
            </Text>
            <SwitchBox
              label={text.proportional}
              hint={text.proportionalHint}
              value={proportional}
              onChange={setProportional}
            />
          </>
        }
        items={others}
        keyOf={({ id }) => id}
        renderItem={(yacht) => {
          const chosen = yachtIds.includes(yacht.id);
          return (
            <Row
              title={yacht.name}
              subtitle={describeYacht(yacht)}
              {...selectedState(chosen)}
              trailing={
                <Icon
                  name={chosen ? "checkbox" : "square-outline"}
                  color={chosen ? "accent" : "muted"}
                />
              }
              onPress={() =>
                setYachtIds(
                  chosen
                    ? yachtIds.filter((id) => id !== yacht.id)
                    : [...yachtIds, yacht.id],
                )
              }
            />
          );
        }}
      />
    </Sheet>
  );
}
