import { expect, type Page, test } from "@playwright/test";
import { captureScreen } from "@tests/support/captureScreen";
import { clickButton, openPreview, openTab, runDevControl } from "@tests/support/preview";

const HEADER = "name,url,username,password,totp";
const LOGIN_ROWS = [
  "Alder Bank,https://alder.example,mia@example.com,pw-1,",
  "Birch Mail,https://birch.example,mia.berg,pw-2,",
  "Cedar Regional Transport Authority season ticket portal,https://cedar.example,mia.berg.with.a.long.address@example.com,pw-3,",
];

async function openImport(page: Page) {
  await openPreview(page);
  await runDevControl(page, "Vault: create empty");
  await clickButton(page, "Import CSV");
}

async function pickFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Choose a file");
  await (
    await fileChooser
  ).setFiles({ name: "export.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) });
}

async function captureStep(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

test("a clean import", async ({ page }) => {
  await openImport(page);
  await captureStep(page, "Works with", "import-choose");
  await pickFile(page, ['{"encrypted": true}']);
  await captureStep(page, /This file is encrypted/, "import-error");
  await pickFile(page, [HEADER, ...LOGIN_ROWS]);
  await captureStep(page, "3 new entries", "import-review");
  await clickButton(page, "Add 3 entries");
  await captureStep(page, "3 entries added", "import-done");
  await clickButton(page, "Done");
  await expect(page.getByText("Alder Bank")).toBeVisible();
});

test("an import with skipped rows", async ({ page }) => {
  const otherRows = Array.from({ length: 60 }, (_, index) => `Site ${index},,user${index},pw,`);
  await openImport(page);
  await pickFile(page, [
    HEADER,
    ...LOGIN_ROWS,
    LOGIN_ROWS[0],
    "Elm,,mia,pw,0189",
    'Fir,,mia,"pw,',
    "Oak,,mia,p,w,x",
    ...otherRows,
  ]);
  await captureStep(page, "64 new entries", "import-review-skipped");
  await clickButton(page, "Add 50 entries");
  await captureStep(page, "50 entries added", "import-done-over-limit");
  await clickButton(page, /Couldn't be read/);
  await expect(page.getByText("Row 7")).toBeVisible();
  await captureScreen(page, "import-malformed-rows");
});

test("the questions of an import", async ({ page }) => {
  await openImport(page);
  await pickFile(page, LOGIN_ROWS);
  await captureStep(page, "Match columns", "import-columns");
  await clickButton(page, "Back");
  await pickFile(page, [
    "Name;Price;Cycle;Next payment",
    "Alder TV;9,99 €;monthly;03/10/2027",
    "Birch Cloud;$120;yearly;04/11/2027",
  ]);
  await captureStep(page, "Day or month?", "import-date-order");
  await clickButton(page, /Day first/);
  await expect(page.getByText("2 new subscriptions")).toBeVisible();
  await captureScreen(page, "import-review-subscriptions");
});

test("export", async ({ page }) => {
  await openPreview(page);
  await runDevControl(page, "Vault: add sample items");
  await runDevControl(page, "Plan: premium");
  await page.evaluate(() => {
    const { vault } = globalThis.keydue.stores;
    return vault.updateItems([vault.getState().entries[0].id], { password: "=1+1" });
  });
  await openTab(page, "Settings");
  await clickButton(page, /^Export/);
  await captureStep(page, /isn't encrypted/, "export");
  await clickButton(page, "Export entries");
  await captureScreen(page, "export-pin");
  await runDevControl(page, "Plan: free");
  await expect(page.getByRole("button", { name: "Export entries" })).toBeDisabled();
  await captureScreen(page, "export-free");
});
