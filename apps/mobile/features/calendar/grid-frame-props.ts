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
