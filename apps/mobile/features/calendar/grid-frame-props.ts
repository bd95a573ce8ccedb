import type { ReactNode, Ref } from "react";

export interface GridFrameHandle {
  scrollToX: (x: number, animated: boolean) => void;
}

/** A sheet that scrolls both ways, with its dates pinned on top and its names on the left. */
export interface GridFrameProps {
  ref: Ref<GridFrameHandle>;
  /** The size of the lanes, which is all that scrolls. */
  width: number;
  height: number;
  nameWidth: number;
  initialX: number;
  onScroll: (position: { x?: number; y?: number }) => void;
  corner: ReactNode;
  dates: ReactNode;
  names: ReactNode;
  children: ReactNode;
}

/** A bar's label, which stays in view while the start of the bar is scrolled out. */
export interface PinnedLabelProps {
  /** The bar's place in the lanes. */
  left: number;
  width: number;
  children: ReactNode;
}
