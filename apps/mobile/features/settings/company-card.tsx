import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { PickerSheet, Row, RowGroup, toast } from "@/components/ui";
import {
  homePath,
  switchCompany,
  useMembership,
  useSession,
} from "@/lib/session";
import { roleLabels } from "@/lib/strings/labels";
import { settingsText as text } from "@/lib/strings/settings";

/** The current company and role, with the switcher for someone who has several. */
export function CompanyCard(): ReactElement {
  const { id, name, role } = useMembership();
  const companies = useSession().me?.companies ?? [];
  const [switching, setSwitching] = useState(false);
  return (
    <>
      <RowGroup>
        <Row icon="boat-outline" title={name} subtitle={roleLabels[role]} />
        {companies.length > 1 && (
          <Row
            icon="swap-horizontal-outline"
            color="accent"
            title={text.switchCompany}
            onPress={() => setSwitching(true)}
          />
        )}
      </RowGroup>
      {switching && (
        <PickerSheet
          title={text.switchCompany}
          value={id}
          choices={companies.map((company) => ({
            value: company.id,
            label: company.name,
            detail: roleLabels[company.role],
          }))}
          onClose={() => setSwitching(false)}
          onSelect={(chosen) => {
            const company = companies.find((other) => other.id === chosen);
            if (!company || chosen === id) return;
            switchCompany(chosen);
            router.navigate(homePath());
            toast(text.switched(company.name));
          }}
        />
      )}
    </>
  );
}
