import { routes, type CompanyView } from "@yacht-charter/protocol";
import type { ReactElement, ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import type * as z from "zod";
import {
  EmptyState,
  QueryFallback,
  SaveButton,
  Screen,
  toast,
  useLeaveGuard,
} from "@/components/ui";
import { useApiMutation, useCompany } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { useMembership } from "@/lib/session";
import { common } from "@/lib/strings/common";
import { settingsText } from "@/lib/strings/settings";

const schema = routes.updateCompany.body;
export type CompanyChanges = z.output<typeof schema>;

export interface CompanyFieldsProps {
  company: CompanyView;
  form: UseFormReturn<z.input<typeof schema>, unknown, CompanyChanges>;
}

export interface CompanySettingsFormProps {
  title: string;
  children: (props: CompanyFieldsProps) => ReactNode;
  /** A last question. False leaves the form open and saves nothing. */
  beforeSave?: (
    changes: CompanyChanges,
    company: CompanyView,
  ) => Promise<boolean>;
}

/** A screen that edits some of the company's settings. */
export function CompanySettingsForm(
  props: CompanySettingsFormProps,
): ReactElement {
  const { id, role } = useMembership();
  const query = useCompany();
  return query.data ? (
    <LoadedForm key={id} {...props} company={query.data} />
  ) : (
    <Screen title={props.title}>
      {role === "agent" ? (
        <EmptyState icon="lock-closed-outline" title={common.notAvailable} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function LoadedForm({
  title,
  children,
  beforeSave,
  company,
}: CompanySettingsFormProps & { company: CompanyView }): ReactElement {
  const form = useZodForm(schema, company);
  const { isDirty, dirtyFields } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const update = useApiMutation("updateCompany");
  const { submit, busy, error } = useSubmit(form, async (values) => {
    // Only what was edited is sent, so that a colleague's change or a newly issued number survives.
    const body: CompanyChanges = Object.fromEntries(
      Object.entries(values).filter(([name]) => name in dirtyFields),
    );
    if (beforeSave && !(await beforeSave(body, company))) return;
    await update.mutateAsync({ body });
    toast(settingsText.saved);
    leave();
  });
  return (
    <Screen
      title={title}
      subtitle={company.name}
      error={error}
      footer={<SaveButton label={common.save} busy={busy} onPress={submit} />}
    >
      {children({ company, form })}
    </Screen>
  );
}
