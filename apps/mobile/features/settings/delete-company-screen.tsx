import { routes } from "@yacht-charter/protocol";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Notice,
  Row,
  RowGroup,
  SaveButton,
  Screen,
  TextField,
  toast,
} from "@/components/ui";
import { callApi } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { homePath, refreshMe, useMembership } from "@/lib/session";
import { deleteCompanyText as text } from "@/lib/strings/settings";

export function DeleteCompanyScreen(): ReactElement {
  // Once this company is gone the app moves to the next, which this screen must never aim at.
  const [{ id: companyId, name }] = useState(useMembership());
  const form = useZodForm(routes.deleteCompany.query, { name: "" });
  const { submit, busy, error } = useSubmit(form, async (query) => {
    await callApi("deleteCompany", { companyId, query });
    toast(text.deleted(name));
    await refreshMe();
    // With no company left, the app has already moved to Create company.
    if (homePath() !== "/create-company") router.dismissTo(homePath());
  });
  return (
    <Screen
      title={text.title}
      subtitle={name}
      error={form.formState.errors.name ? null : error}
      footer={
        <SaveButton
          variant="danger"
          label={text.confirm}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Notice
        tone="warning"
        title={text.warning}
        message={text.consequences(name)}
      />
      <RowGroup>
        <Row
          icon="download-outline"
          color="accent"
          title={text.exportFirst}
          subtitle={text.exportHint}
          onPress={() => router.push("/settings/export")}
        />
      </RowGroup>
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={text.name}
        hint={text.nameHint(name)}
        autoComplete="off"
      />
    </Screen>
  );
}
