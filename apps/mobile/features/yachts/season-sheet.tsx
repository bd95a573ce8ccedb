import { seasonInput } from "@yacht-charter/protocol";
import {
  addDays,
  later,
  weeksRange,
  type Season,
  type Yacht,
} from "@yacht-charter/rules";
import { useEffect, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import {
  AmountField,
  Button,
  confirm,
  DateField,
  SaveButton,
  Sheet,
  TextField,
  toast,
} from "@/components/ui";
import { messageOf, useOnline } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { common } from "@/lib/strings/common";
import { yachtsText } from "@/lib/strings/yachts";
import { useToday } from "@/lib/use-today";
import { useSaveSeasons } from "./use-save-seasons";

const text = yachtsText.seasons;
const SUGGESTED_NIGHTS = 28;

export interface SeasonSheetProps {
  yacht: Yacht;
  /** Without one, it adds a season. */
  season?: Season;
  onClose: () => void;
}

export function SeasonSheet({
  yacht,
  season,
  onClose,
}: SeasonSheetProps): ReactElement {
  const today = useToday();
  const online = useOnline();
  const save = useSaveSeasons(yacht);
  // A new season follows on from the last one.
  const follows = later(
    yacht.seasons.at(-1)?.endDate ?? "",
    weeksRange(yacht, today, 1).startDate,
  );
  const form = useZodForm(
    seasonInput,
    season ?? {
      name: "",
      startDate: follows,
      endDate: addDays(follows, SUGGESTED_NIGHTS),
    },
  );
  const { control } = form;
  const startDate = useWatch({ control, name: "startDate" });
  // An end before the start would also open its picker on a month with nothing to pick.
  useEffect(() => {
    if (form.getValues("endDate") <= startDate)
      form.setValue("endDate", addDays(startDate, SUGGESTED_NIGHTS), {
        shouldValidate: true,
      });
  }, [form, startDate]);
  const others = yacht.seasons.filter(
    (other) => other.startDate !== season?.startDate,
  );
  const { submit, busy, error } = useSubmit(form, async (values) => {
    await save([...others, values]);
    onClose();
  });

  async function remove({ name }: Season): Promise<void> {
    const agreed = await confirm({
      title: text.removeQuestion(name),
      message: text.removeHint,
      confirmLabel: text.remove,
      danger: true,
    });
    if (agreed)
      await save(others).then(onClose, (failure) =>
        toast(messageOf(failure), { failed: true }),
      );
  }

  return (
    <Sheet
      title={season ? text.edit : text.add}
      subtitle={yacht.name}
      onClose={onClose}
      dirty={form.formState.isDirty}
      error={error}
      footer={
        <>
          {season && (
            <Button
              variant="danger"
              label={text.remove}
              disabled={!online}
              onPress={() => void remove(season)}
            />
          )}
          <SaveButton label={common.save} busy={busy} onPress={submit} />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label={text.name}
        placeholder={text.namePlaceholder}
      />
      <DateField control={control} name="startDate" label={text.from} />
      <DateField
        control={control}
        name="endDate"
        label={text.until}
        hint={text.untilHint}
        min={addDays(startDate, 1)}
      />
      <AmountField
        control={control}
        name="weeklyPrice"
        label={text.weeklyPrice}
      />
    </Sheet>
  );
}
