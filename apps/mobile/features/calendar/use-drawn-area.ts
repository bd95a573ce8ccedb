import { replaceEqualDeep } from "@tanstack/react-query";
import { addDays, type PlainMonth } from "@yacht-charter/rules";
import { startTransition, useEffect, useRef, useState } from "react";
import { dateAt, monthsOf, ROW_HEIGHT, type Timeline } from "./timeline";

/** Drawn ahead on every side, so that a step to the next month or a quick flick finds them ready. */
const SPARE = { daysBefore: 28, daysAfter: 31, rows: 5 };
/** The first morning in view belongs to the night before. */
const NO_SPARE = { daysBefore: 0.5, daysAfter: 0, rows: 0 };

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
  spare: typeof SPARE,
): DrawnArea {
  const { dayWidth, nameWidth } = timeline;
  const left = x - spare.daysBefore * dayWidth;
  const right = x + width - nameWidth + spare.daysAfter * dayWidth;
  return {
    months: monthsOf({
      startDate: dateAt(timeline, left),
      endDate: addDays(dateAt(timeline, right), 1),
    }),
    firstRow: Math.max(0, Math.floor(y / ROW_HEIGHT) - spare.rows),
    endRow: Math.ceil((y + height) / ROW_HEIGHT) + spare.rows,
  };
}

const covers = (area: DrawnArea, part: DrawnArea): boolean =>
  area.firstRow <= part.firstRow &&
  area.endRow >= part.endRow &&
  part.months.every((month) => area.months.includes(month));

/**
 * The months and rows to draw. It changes only when a scroll brings another one near.
 * On opening and after a jump, what is in view is drawn first and its surroundings afterwards.
 */
export function useDrawnArea(
  timeline: Timeline,
  size: Size,
  initialX: number,
): [DrawnArea, (moved: Partial<Position>) => void] {
  const position = useRef({ x: initialX, y: 0 });
  const [area, setArea] = useState(() =>
    areaAround(timeline, { x: initialX, y: 0 }, size, NO_SPARE),
  );
  const wanted = useRef(area);
  const landing = useRef(true);

  function follow(moved: Partial<Position>): void {
    position.current = { ...position.current, ...moved };
    const around = (spare: typeof SPARE): DrawnArea =>
      areaAround(timeline, position.current, size, spare);
    if (!covers(wanted.current, around(NO_SPARE))) landing.current = true;
    const next = replaceEqualDeep(
      wanted.current,
      around(landing.current ? NO_SPARE : SPARE),
    );
    if (next === wanted.current) return;
    wanted.current = next;
    // Drawing may yield to the scroll.
    startTransition(() => setArea(next));
  }

  useEffect(() => {
    if (area === wanted.current) landing.current = false;
    // This also takes in a resized window.
    follow({});
  });
  return [area, follow];
}
