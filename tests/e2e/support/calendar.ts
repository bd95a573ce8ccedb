import type { Locator, Page } from "@playwright/test";

export const lane = (page: Page, yachtName: string): Locator =>
  page.getByTestId(`lane-${yachtName}`);

/** Touches the fleet calendar where a yacht's row meets half of a day's column. Both must be in view. */
export async function tapDay(
  page: Page,
  yachtName: string,
  date: string,
  half: "morning" | "afternoon" = "afternoon",
): Promise<void> {
  await lane(page, yachtName).locator("[aria-label]").first().waitFor();
  const row = (await lane(page, yachtName).boundingBox())!;
  const column = (await page.getByTestId(`day-${date}`).boundingBox())!;
  await page.touchscreen.tap(
    column.x + column.width * (half === "morning" ? 0.2 : 0.8),
    row.y + row.height / 2,
  );
}

/** Drags a real finger across the page. `midway` runs while it is still down. */
export async function swipe(
  page: Page,
  from: { x: number; y: number },
  by: { x?: number; y?: number },
  midway?: () => Promise<unknown>,
): Promise<void> {
  const STEPS = 10;
  const device = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++)
    await device.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [
        {
          x: from.x + ((by.x ?? 0) * step) / STEPS,
          y: from.y + ((by.y ?? 0) * step) / STEPS,
        },
      ],
    });
  await midway?.();
  await device.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
  await device.detach();
}

// Page scripts are text, since the benchmark's TypeScript runner adds helpers that a page does not have.
export const SCROLLER = `document.querySelector("[data-testid=calendar-scroller]")`;

/** How many rows in view lack their name, or have a spot with neither a bar nor free nights. */
export const BLANK_ROWS = `(() => {
  const scroller = ${SCROLLER};
  const { top, bottom, left, right } = scroller.getBoundingClientRect();
  const end = Math.min(bottom, top + scroller.firstChild.offsetHeight - scroller.scrollTop);
  const near = (box, x) => box.left - 5 <= x && x <= box.right + 5;
  const rowAt = (y, kind) => [...scroller.querySelectorAll("[data-testid^=" + kind + "]")].find((row) => {
    const box = row.getBoundingClientRect();
    return box.top <= y && y < box.bottom;
  });
  let blank = 0;
  for (let y = top + 50; y < end; y += 52) {
    const boxes = [...(rowAt(y, "lane-")?.querySelectorAll("[aria-label]") ?? [])].map((part) => part.getBoundingClientRect());
    const filled = [left + 110, left + 230, right - 5].every((x) => boxes.some((box) => near(box, x)));
    if (!filled || !rowAt(y, "name-")) blank++;
  }
  return blank;
})()`;

/** The yachts in whose row React made or rendered any element again while `change` ran, even to the same look. */
export async function rowsRedrawnBy(
  page: Page,
  change: () => Promise<unknown>,
): Promise<string[]> {
  // React keeps an element's props on it, and replaces them with each render.
  const rendered = `[...document.querySelectorAll("[data-testid^=lane-], [data-testid^=name-]")].flatMap((row) =>
    [row, ...row.querySelectorAll("*")].map((element) => ({
      yacht: row.dataset.testid.slice(5),
      props: Object.entries(element).find(([key]) => key.startsWith("__reactProps"))[1],
    })))`;
  await page.evaluate(
    `void (window.propsBefore = new Set(${rendered}.map(({ props }) => props)))`,
  );
  await change();
  return page.evaluate(
    `[...new Set(${rendered}.filter(({ props }) => !propsBefore.has(props)).map(({ yacht }) => yacht))]`,
  );
}
