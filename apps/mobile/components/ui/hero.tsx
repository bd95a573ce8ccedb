import type { ReactElement, ReactNode } from "react";
import { common } from "@/lib/strings/common";
import { Card, Inline } from "./layout";
import { ProgressBar } from "./progress-bar";
import { Text } from "./text";

/** Beyond this many characters a figure takes smaller type, to stay on one line of a small phone. */
const LONG_FIGURE = 14;

export interface HeroProps {
  label: string;
  figure: string;
  pill?: ReactNode;
  /** From 0 to 1. */
  paidShare?: number;
  remark?: string;
  children?: ReactNode;
}

/** The one figure that a screen is about. */
export function Hero({
  label,
  figure,
  pill,
  paidShare,
  remark,
  children,
}: HeroProps): ReactElement {
  return (
    <Card hero>
      <Inline spread>
        <Text variant="label" color="onHero">
          {label}
        </Text>
        {pill}
      </Inline>
      <Text
        variant={figure.length > LONG_FIGURE ? "title" : "display"}
        tabular
        color="onHero"
        maxFontSizeMultiplier={1.3}
      >
        {figure}
      </Text>
      {paidShare !== undefined && (
        <ProgressBar
          color="onHero"
          label={common.sharePaid}
          value={paidShare}
        />
      )}
      {Boolean(remark) && (
        <Text variant="caption" color="onHero" tabular>
          {remark}
        </Text>
      )}
      {children}
    </Card>
  );
}
