import { useSyncExternalStore, type ReactElement } from "react";
import { View } from "react-native";
import { useGrid } from "./grid-context";
import type { Span } from "./timeline";

/** A narrower end of a bar has no room for a label. */
const LEAST_ROOM = 44;

/**
 * Fills the part of a bar that is scrolled out of view, so that the label after it can be read.
 * It moves only once a scroll rests: labels that follow each frame triple the frame's cost.
 */
export function ScrolledOut({ left, width }: Span): ReactElement | null {
  const { restingX } = useGrid();
  const hidden = useSyncExternalStore(restingX.subscribe, () => {
    const cut = restingX.get() - left;
    return cut > 0 && cut < width - LEAST_ROOM ? cut : 0;
  });
  return hidden > 0 ? <View style={{ width: hidden }} /> : null;
}
