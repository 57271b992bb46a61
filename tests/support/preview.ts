import type { Page } from "@playwright/test";

/** Opens the browser preview. With the default `apiUrl` the server is unreachable, unless the test routes it. */
export async function openPreview(page: Page, apiUrl?: string) {
  if (!apiUrl) await page.context().route("http://localhost:5050/**", (route) => route.abort());
  await page.goto(apiUrl ? `/?apiUrl=${encodeURIComponent(apiUrl)}` : "/");
  await page.waitForFunction(() => globalThis.keydue);
}

/** Runs an item of the development menu, such as "Vault: add sample items". */
export function runDevControl(page: Page, name: string) {
  return page.evaluate(
    (controlName) => globalThis.keydue.controls.find((control) => control.name === controlName).run(),
    name,
  );
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Clicks the button whose label is the message `key` in the active language. */
export async function clickTranslatedButton(page: Page, key: string) {
  await clickButton(
    page,
    await page.evaluate((messageKey) => globalThis.keydue.stores.locale.i18n.t(messageKey), key),
  );
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export function fillInput(page: Page, label: string, text: string) {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

export function openRoute(page: Page, name: string, params?: object) {
  return page.evaluate((route) => globalThis.keydue.stores.routeRequests.requestRoute(route), {
    name,
    params,
  });
}

export async function clickDigits(page: Page, digits: string) {
  for (const digit of digits) await clickButton(page, digit);
}

/** Clicks the button that opens the file picker, and picks a file with `content`. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  content: Buffer,
  fileName = "export.csv",
) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), clickButton(page, buttonName)]);
  await fileChooser.setFiles({ name: fileName, mimeType: "application/octet-stream", buffer: content });
}
