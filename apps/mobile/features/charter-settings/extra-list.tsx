import { limits } from "@yacht-charter/protocol";
import type { CatalogExtra, Money } from "@yacht-charter/rules";
import { useState, type ReactElement, type ReactNode } from "react";
import { Row, RowGroup, Section } from "@/components/ui";
import {
  charterSettings,
  extraText as text,
} from "@/lib/strings/charter-settings";
import { extraUnitLabels } from "@/lib/strings/labels";
import { useFormat } from "@/lib/use-format";
import { ExtraSheet } from "./extra-sheet";

export interface ExtraListProps {
  /** On a booking, each comes with the amount that its unit works out to. */
  extras: readonly (CatalogExtra & { amount?: Money })[];
  inCatalog?: boolean;
  /** An index past the end adds, and no extra removes. */
  onChange: (index: number, extra: CatalogExtra | undefined) => void;
  children?: ReactNode;
}

/** The extras of the company or of a booking, each one tap from its sheet. */
export function ExtraList({
  extras,
  inCatalog,
  onChange,
  children,
}: ExtraListProps): ReactElement {
  const format = useFormat();
  const [editing, setEditing] = useState<number>();

  function detailsOf(extra: CatalogExtra): string {
    const unit = extraUnitLabels[extra.unit];
    const rate = `${format.price(extra.price)} ${unit.toLowerCase()}`;
    return [
      inCatalog ? unit : extra.unit !== "booking" && rate,
      extra.taxRatePct !== null && text.tax(extra.taxRatePct),
      extra.payAtBase && text.payAtBase,
      extra.preselected && text.preselected,
      extra.skipper && text.skipper,
    ]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <Section
      title={charterSettings.extras}
      action={{
        label: text.add,
        disabled: extras.length >= limits.extras,
        onPress: () => setEditing(extras.length),
      }}
    >
      {extras.length > 0 && (
        <RowGroup>
          {extras.map((extra, index) => (
            <Row
              key={index}
              title={extra.label}
              subtitle={detailsOf(extra)}
              value={format.money(extra.amount ?? extra.price)}
              onPress={() => setEditing(index)}
            />
          ))}
        </RowGroup>
      )}
      {children}
      {editing !== undefined && (
        <ExtraSheet
          extra={extras[editing]}
          inCatalog={inCatalog}
          onDone={(extra) => onChange(editing, extra)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}

/** A list after one of `ExtraList`'s changes. */
export function withChange<Item>(
  items: readonly Item[],
  index: number,
  item: Item | undefined,
): Item[] {
  return [
    ...items.slice(0, index),
    ...(item ? [item] : []),
    ...items.slice(index + 1),
  ];
}
