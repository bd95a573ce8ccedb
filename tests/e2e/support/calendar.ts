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
