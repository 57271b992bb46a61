import type { Page } from "@playwright/test";

export async function swipeRowLeft(page: Page, name: RegExp) {
  const { x, y, width, height } = await page.getByRole("button", { name }).boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
