import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { usePalette } from "./styles";
import { inkColor, type Ink } from "./text";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = "text",
}: {
  name: IconName;
  size?: number;
  color?: Ink;
}): ReactElement {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={inkColor(usePalette(), color)}
    />
  );
}
