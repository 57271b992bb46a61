import type { Page } from "@playwright/test";

const SWIPE_DISTANCE = 240;
const STEP_DISTANCE = 20;

/** With touch events, because the browser turns the end of a mouse drag into a click on the row. */
export async function swipeRowLeft(page: Page, name: RegExp) {
  const { x, y, width, height } = await page.getByRole("button", { name }).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let distance = 0; distance <= SWIPE_DISTANCE; distance += STEP_DISTANCE) {
    await session.send("Input.dispatchTouchEvent", {
      type: distance === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: x + width - STEP_DISTANCE - distance, y: y + height / 2 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
