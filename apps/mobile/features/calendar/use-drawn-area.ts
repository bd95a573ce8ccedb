import { replaceEqualDeep } from "@tanstack/react-query";
import { addDays, type PlainMonth } from "@yacht-charter/rules";
import { startTransition, useEffect, useRef, useState } from "react";
import { dateAt, monthsOf, ROW_HEIGHT, type Timeline } from "./timeline";

/** Drawn ahead on every side, so that a step to the next month or a quick flick finds them ready. */
const SPARE_DAYS = 31;
const SPARE_ROWS = 5;

export interface Position {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface DrawnArea {
  months: PlainMonth[];
  firstRow: number;
  endRow: number;
}

function areaAround(
  timeline: Timeline,
  { x, y }: Position,
  { width, height }: Size,
): DrawnArea {
  const spare = SPARE_DAYS * timeline.dayWidth;
  const lanesWidth = width - timeline.nameWidth;
  return {
    months: monthsOf({
      startDate: dateAt(timeline, x - spare + 3 * timeline.dayWidth),
      endDate: addDays(dateAt(timeline, x + lanesWidth + spare), 1),
    }),
    firstRow: Math.max(0, Math.floor(y / ROW_HEIGHT) - SPARE_ROWS),
    endRow: Math.ceil((y + height) / ROW_HEIGHT) + SPARE_ROWS,
  };
}

/** The months and rows to draw. It changes only when a scroll brings another one near. */
export function useDrawnArea(
  timeline: Timeline,
  size: Size,
  initialX: number,
): [DrawnArea, (moved: Partial<Position>) => void] {
  const position = useRef({ x: initialX, y: 0 });
  const [area, setArea] = useState(() =>
    areaAround(timeline, { x: initialX, y: 0 }, size),
  );
  const wanted = useRef(area);

  function follow(moved: Partial<Position>): void {
    position.current = { ...position.current, ...moved };
    const next = replaceEqualDeep(
      wanted.current,
      areaAround(timeline, position.current, size),
    );
    if (next === wanted.current) return;
    wanted.current = next;
    // What comes near is still out of view, so drawing it may yield to the scroll.
    startTransition(() => setArea(next));
  }

  // The window may have been resized.
  useEffect(() => follow({}));
  return [area, follow];
}
