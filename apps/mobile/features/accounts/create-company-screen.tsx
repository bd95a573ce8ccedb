import { routes } from "@yacht-charter/protocol";
import { firstCounters, takeInvoiceNumber } from "@yacht-charter/rules";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import {
  Button,
  Notice,
  PercentField,
  SaveButton,
  Screen,
  SelectField,
  Split,
  Text,
  TextField,
  toast,
  useLeaveGuard,
} from "@/components/ui";
import { messageOf, useApiMutation } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import {
  currencyChoices,
  deviceTimeZone,
  timeZoneChoices,
} from "@/lib/locale-choices";
import {
  homePath,
  refreshMe,
  signOut,
  switchCompany,
  useSession,
} from "@/lib/session";
import { deleteAccountText } from "@/lib/strings/settings";
import { createCompanyText as text } from "@/lib/strings/sign-in";
import { useToday } from "@/lib/use-today";

async function checkInvitations(): Promise<void> {
  try {
    await refreshMe();
    if (homePath() === "/create-company")
      toast(text.noInvitation, { failed: true });
    else router.replace(homePath());
  } catch (error) {
    toast(messageOf(error), { failed: true });
  }
}

export function CreateCompanyScreen(): ReactElement {
  const { me, membership } = useSession();
  const today = useToday();
  const zones = useMemo(() => timeZoneChoices(deviceTimeZone()), []);
  const form = useZodForm(routes.createCompany.body, {
    name: "",
    currency: "EUR",
    invoicePrefix: "INV",
    taxRatePct: 0,
    timeZone: deviceTimeZone(),
  });
  const leave = useLeaveGuard(form.formState.isDirty && membership !== null);
  const create = useApiMutation("createCompany");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    // If the signal drops after the company was made, the next try must not make another.
    const company = create.data ?? (await create.mutateAsync({ body }));
    await refreshMe();
    switchCompany(company.id);
    leave(() => router.dismissTo("/"));
  });
  const { control } = form;
  const series = {
    invoicePrefix: form.watch("invoicePrefix").trim(),
    restartNumbersYearly: false,
  };
  return (
    <Screen
      title={text.title}
      subtitle={me?.email}
      back={membership !== null}
      actions={
        !membership && (
          <Button
            compact
            variant="secondary"
            label={text.signOut}
            onPress={signOut}
          />
        )
      }
      error={error}
      footer={<SaveButton label={text.create} busy={busy} onPress={submit} />}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        label={text.name}
        autoComplete="organization"
      />
      <SelectField
        control={control}
        name="currency"
        label={text.currency}
        choices={currencyChoices}
      />
      <Split>
        <TextField
          control={control}
          name="invoicePrefix"
          kind="code"
          label={text.prefix}
          hint={text.prefixHint(
            takeInvoiceNumber(series, firstCounters, today).number,
          )}
        />
        <PercentField
          control={control}
          name="taxRatePct"
          blank={0}
          label={text.taxRate}
          hint={text.taxHint}
        />
      </Split>
      <SelectField
        control={control}
        name="timeZone"
        label={text.timeZone}
        choices={zones}
      />
      <Text variant="caption">{text.intro}</Text>
      {me && !membership && (
        <Notice
          title={text.invited}
          message={text.invitedHint(me.email)}
          action={{ label: text.checkInvitations, onPress: checkInvitations }}
        />
      )}
      {!membership && (
        <Button
          variant="link"
          label={deleteAccountText.title}
          onPress={() => router.push("/delete-account")}
        />
      )}
    </Screen>
  );
}
