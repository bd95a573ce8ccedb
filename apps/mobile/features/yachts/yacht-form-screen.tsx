import { yachtInput } from "@yacht-charter/protocol";
import { basesOf, type Yacht } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import {
  AmountField,
  Chip,
  ChipRow,
  ChipsField,
  SaveButton,
  Screen,
  SelectField,
  Split,
  SwitchField,
  TextField,
  toast,
  useLeaveGuard,
  WholeNumberField,
} from "@/components/ui";
import { useApiMutation, useYachts } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { common } from "@/lib/strings/common";
import {
  choicesOf,
  weekdayChoices,
  yachtTypeLabels,
} from "@/lib/strings/labels";
import { yachtsText } from "@/lib/strings/yachts";
import { DeleteYachtButton } from "./delete-yacht-button";
import { WithYacht } from "./with-yacht";

const text = yachtsText.form;

const BLANK = {
  name: "",
  type: "monohull",
  base: "",
  changeoverDay: yachtInput.shape.changeoverDay.parse(undefined),
  active: true,
} as const;

export function NewYachtScreen(): ReactElement {
  return <YachtForm />;
}

export function EditYachtScreen(): ReactElement {
  return (
    <WithYacht title={text.editTitle}>
      {(yacht) => <YachtForm key={yacht.id} yacht={yacht} />}
    </WithYacht>
  );
}

function YachtForm({ yacht }: { yacht?: Yacht }): ReactElement {
  const bases = basesOf(useYachts().data ?? []);
  const form = useZodForm(yachtInput, yacht ? yachtInput.parse(yacht) : BLANK);
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const create = useApiMutation("createYacht");
  const update = useApiMutation("updateYacht");
  const { submit, busy, error } = useSubmit(form, async (values) => {
    // Sending only what was changed keeps a colleague's edit of another field.
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => name in dirtyFields),
    );
    const saved = await (yacht
      ? update.mutateAsync({ params: { id: yacht.id }, body: changes })
      : create.mutateAsync({ body: values }));
    toast(text.saved(saved.name));
    leave();
  });

  return (
    <Screen
      title={yacht ? text.editTitle : text.newTitle}
      subtitle={yacht?.name}
      error={error}
      footer={<SaveButton label={common.save} busy={busy} onPress={submit} />}
    >
      <TextField
        control={control}
        name="name"
        label={text.name}
        autoCapitalize="words"
      />
      <ChipsField
        control={control}
        name="type"
        label={text.type}
        choices={choicesOf(yachtTypeLabels)}
      />
      <TextField
        control={control}
        name="base"
        label={text.base}
        autoCapitalize="words"
      />
      {!yacht && bases.length > 0 && (
        <ChipRow>
          {bases.map((base) => (
            <Chip
              key={base}
              label={base}
              aria-label={text.useBase(base)}
              onPress={() =>
                form.setValue("base", base, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
      )}
      <Split>
        <WholeNumberField control={control} name="berths" label={text.berths} />
        <WholeNumberField control={control} name="cabins" label={text.cabins} />
      </Split>
      <SelectField
        control={control}
        name="changeoverDay"
        label={text.changeoverDay}
        choices={weekdayChoices}
      />
      <AmountField
        control={control}
        name="weeklyPrice"
        label={text.weeklyPrice}
        hint={text.weeklyPriceHint}
      />
      <SwitchField
        control={control}
        name="active"
        label={text.active}
        hint={text.activeHint}
      />
      {yacht && (
        <DeleteYachtButton
          yacht={yacht}
          onDeleted={() => leave(() => router.dismissTo("/yachts"))}
          onDeactivated={() =>
            form.resetField("active", { defaultValue: false })
          }
        />
      )}
    </Screen>
  );
}
