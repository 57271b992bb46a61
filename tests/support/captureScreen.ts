import { expect, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = "screenshots";
const LAYOUT_DELAY_MS = 250;
const MIN_TOUCH_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  "input, textarea, button, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox], [role=link], [role=slider]";

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const VARIANTS = [
  { name: "light", viewport: STANDARD_VIEWPORT, settings: { theme: "light", language: "en", textScale: 1 } },
  { name: "dark", viewport: STANDARD_VIEWPORT, settings: { theme: "dark", language: "en", textScale: 1 } },
  ...["de", "ja", "hi"].map((language) => ({
    name: language,
    viewport: SMALL_VIEWPORT,
    settings: { theme: "light", language, textScale: 1.4 },
  })),
].filter(({ name }) => process.env.VARIANTS?.split(",").includes(name) ?? true);

async function applyVariant(page: Page, { viewport, settings }, showMessage?: () => Promise<void>) {
  await page.setViewportSize(viewport);
  await page.evaluate((changes) => globalThis.keydue.stores.settings.updateSettings(changes), settings);
  await showMessage?.();
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

function listInaccessibleControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .map((control) => ({
            label: control.ariaLabel ?? control.textContent,
            width: control.offsetWidth,
            height: control.offsetHeight,
          }))
          .filter(({ label, width, height }) => !label || Math.min(width, height) < minSize),
      MIN_TOUCH_TARGET_SIZE,
    );
}

async function saveSideBySide(page: Page, images: Buffer[], path: string) {
  const overviewPage = await page.context().newPage();
  const imageTags = images.map((image) => `<img src="data:image/png;base64,${image.toString("base64")}">`);
  await overviewPage.setContent(
    `<body style="margin:0;width:max-content;display:flex;gap:8px;align-items:start;background:gray">${imageTags.join("")}`,
  );
  await overviewPage.screenshot({ path, fullPage: true });
  await overviewPage.close();
}

/**
 * Saves the current screen in every variant, as screenshots/<variant>/<name>.png and side by side as
 * screenshots/<name>.png, and checks that each control has a label and a full-size touch target.
 * A toast or an error keeps the language in which it appeared, so `showMessage` repeats its cause in each variant.
 */
export async function captureScreen(page: Page, name: string, showMessage?: () => Promise<void>) {
  // A toast from an earlier step is not part of this screen.
  if (!showMessage) await expect(page.getByRole("status")).toBeHidden();
  const initialSettings = await page.evaluate(() => globalThis.keydue.stores.settings.getState());
  const images = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant, showMessage);
    images.push(await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${name}.png` }));
    expect.soft(await listInaccessibleControls(page), `controls of ${variant.name}/${name}`).toEqual([]);
  }
  await saveSideBySide(page, images, `${OUTPUT_DIRECTORY}/${name}.png`);
  await applyVariant(page, { viewport: STANDARD_VIEWPORT, settings: initialSettings });
}
