import { takeInvoiceNumber } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { confirm, Row, RowGroup, Screen, Section } from "@/components/ui";
import { useCompany, useOnline } from "@/lib/api";
import { signOut, useMembership, useSession } from "@/lib/session";
import {
  deleteAccountText,
  deleteCompanyText,
  settingsText as text,
} from "@/lib/strings/settings";
import { useToday } from "@/lib/use-today";
import { CompanyCard } from "./company-card";
import { useLeaveCompany } from "./use-leave-company";

async function askToSignOut(): Promise<void> {
  if (await confirm(text.askSignOut)) await signOut();
}

export function SettingsScreen(): ReactElement {
  const { role } = useMembership();
  const leaveCompany = useLeaveCompany();
  const online = useOnline();
  return (
    <Screen title={text.title} subtitle={useSession().me?.email} back={false}>
      <CompanyCard />
      {role !== "agent" && <CompanySection owner={role === "owner"} />}
      <DataSection operator={role !== "agent"} />
      <Section title={text.account}>
        <RowGroup>
          <Row
            icon="add-circle-outline"
            title={role === "owner" ? text.createAnother : text.createOwn}
            onPress={() => router.push("/create-company")}
          />
          <Row
            icon="log-out-outline"
            title={text.signOut}
            chevron={false}
            onPress={askToSignOut}
          />
        </RowGroup>
      </Section>
      <Section title={text.leaving}>
        <RowGroup>
          <Row
            icon="exit-outline"
            color="danger"
            title={text.leave}
            chevron={false}
            disabled={!online}
            onPress={leaveCompany}
          />
          {role === "owner" && (
            <Row
              icon="trash-outline"
              color="danger"
              title={deleteCompanyText.title}
              onPress={() => router.push("/settings/delete-company")}
            />
          )}
          <Row
            icon="person-remove-outline"
            color="danger"
            title={deleteAccountText.title}
            onPress={() => router.push("/delete-account")}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

function CompanySection({ owner }: { owner: boolean }): ReactElement {
  const company = useCompany().data;
  const today = useToday();
  return (
    <Section title={text.company}>
      <RowGroup>
        <Row
          icon="business-outline"
          title={text.details}
          subtitle={text.detailsHint}
          onPress={() => router.push("/settings/company")}
        />
        <Row
          icon="time-outline"
          title={text.charter}
          subtitle={text.charterHint}
          onPress={() => router.push("/settings/charter")}
        />
        <Row
          icon="receipt-outline"
          title={text.numbering}
          subtitle={
            company &&
            text.numberingHint(
              takeInvoiceNumber(company, company, today).number,
            )
          }
          onPress={() => router.push("/settings/numbering")}
        />
        {owner && (
          <Row
            icon="people-outline"
            title={text.members}
            subtitle={text.membersHint}
            onPress={() => router.push("/settings/members")}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function DataSection({ operator }: { operator: boolean }): ReactElement {
  return (
    <Section title={text.data}>
      <RowGroup>
        {operator && (
          <Row
            icon="cloud-upload-outline"
            title={text.import}
            subtitle={text.importHint}
            onPress={() => router.push("/settings/import")}
          />
        )}
        {operator && (
          <Row
            icon="download-outline"
            title={text.export}
            subtitle={text.exportHint}
            onPress={() => router.push("/settings/export")}
          />
        )}
        <Row
          icon="calendar-outline"
          title={text.feeds}
          subtitle={text.feedsHint}
          onPress={() => router.push("/settings/feeds")}
        />
      </RowGroup>
    </Section>
  );
}
