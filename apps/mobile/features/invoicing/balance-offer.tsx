import { subtract, type BalanceProposal } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  Card,
  ErrorNotice,
  KeyValue,
  SaveButton,
  SwitchBox,
  Text,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { bookingMoney as t } from "@/lib/strings/invoicing";
import { useFormat } from "@/lib/use-format";

export interface BalanceOfferProps {
  bookingId: string;
  proposal: BalanceProposal;
}

/** Shows what is not yet invoiced and when it would be due, and invoices it in one tap. */
export function BalanceOffer({
  bookingId,
  proposal,
}: BalanceOfferProps): ReactElement {
  const format = useFormat();
  const create = useApiMutation("createInvoice");
  const [leaveExtras, setLeaveExtras] = useState(false);
  const { dueDate, withoutBaseExtras } = proposal;
  const atBase = subtract(proposal.amount, withoutBaseExtras);
  const amount = leaveExtras ? withoutBaseExtras : proposal.amount;

  function issue(): void {
    create.mutate(
      { body: { bookingId, amount, dueDate } },
      { onSuccess: ({ number }) => toast(t.issued(number)) },
    );
  }

  return (
    <Card>
      <KeyValue
        strong
        label={t.notInvoiced}
        value={format.money(proposal.amount)}
      />
      {atBase > 0 && withoutBaseExtras > 0 && (
        <SwitchBox
          label={t.leaveExtras}
          hint={t.leaveExtrasHint(format.money(atBase))}
          value={leaveExtras}
          onChange={setLeaveExtras}
        />
      )}
      <ErrorNotice error={create.error} />
      <SaveButton
        variant="secondary"
        label={t.invoiceBalance}
        busy={create.isPending}
        disabled={create.isSuccess}
        onPress={issue}
      />
      <Text variant="caption" align="center">
        {t.willIssue(format.money(amount), format.date(dueDate))}
      </Text>
    </Card>
  );
}
