import type { Membership } from "@yacht-charter/protocol";
import type { ReactElement } from "react";
import { Row, RowGroup } from "@/components/ui";
import { roleLabels } from "@/lib/strings/labels";

export interface CompanyRowsProps {
  companies: Membership[];
  onChoose?: (company: Membership) => void;
}

/** The user's companies, each with their role in it. */
export function CompanyRows({
  companies,
  onChoose,
}: CompanyRowsProps): ReactElement {
  return (
    <RowGroup>
      {companies.map((company) => (
        <Row
          key={company.id}
          icon="business-outline"
          title={company.name}
          subtitle={roleLabels[company.role]}
          onPress={onChoose && (() => onChoose(company))}
        />
      ))}
    </RowGroup>
  );
}
