import { useMutation } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import {
  confirm,
  Notice,
  SaveButton,
  Screen,
  Section,
  Text,
  toast,
} from "@/components/ui";
import { callApi } from "@/lib/api";
import { signOut, useSession } from "@/lib/session";
import { deleteAccountText as text } from "@/lib/strings/settings";
import { CompanyRows } from "./company-rows";

async function deleteAccount(): Promise<void> {
  await callApi("deleteAccount", {});
  await signOut();
  toast(text.deleted);
}

/** It sits outside any company, since someone who has none must reach it too. */
export function DeleteAccountScreen(): ReactElement {
  const { me } = useSession();
  const deletion = useMutation({ mutationFn: deleteAccount });
  if (!me) return <Redirect href="/sign-in" />;
  return (
    <Screen
      title={text.title}
      subtitle={me.email}
      error={deletion.error}
      footer={
        <SaveButton
          variant="danger"
          label={text.title}
          busy={deletion.isPending}
          onPress={async () => (await confirm(text.ask)) && deletion.mutate()}
        />
      }
    >
      <Notice tone="warning" title={text.warning} message={text.consequences} />
      {me.companies.length > 0 && (
        <Section title={text.companies}>
          <CompanyRows companies={me.companies} />
        </Section>
      )}
      {me.companies.some(({ role }) => role === "owner") && (
        <Text variant="caption">{text.ownerHint}</Text>
      )}
    </Screen>
  );
}
