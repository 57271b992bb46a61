import { expect, type Page } from "@playwright/test";

import { TEST_PIN } from "../../dev/testPin";
import { clickButton } from "./preview";

export async function typePin(page: Page, pin = TEST_PIN) {
  for (const digit of pin) await clickButton(page, digit);
  await clickButton(page, /^(Unlock|Continue)$/);
}

export async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

/** Presses a copy button and returns the clipboard's text. */
export async function copyText(page: Page, buttonName: string, fieldLabel: string) {
  await clickButton(page, buttonName);
  await expect(page.getByText(`${fieldLabel} copied.`)).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}
