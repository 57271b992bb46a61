import { expect, type Page, test } from "@playwright/test";

import { TEST_PIN } from "../../dev/testPin";
import { clickButton, clickDigits, fillInput, openPreview, openTab, pickFile } from "../support/preview";

const CHROME_EXPORT = [
  "name,url,username,password,note",
  "Alder Bank,https://alder.example/,mia@example.com,alder-password,",
  "Café Stream,https://stream.example/,mia.berg,stream-password,",
].join("\n");

async function submitPin(page: Page, buttonName: string) {
  await clickDigits(page, TEST_PIN);
  await clickButton(page, buttonName);
}

test("a new user's first logins and subscription survive a restart, without a server", async ({ page }) => {
  await openPreview(page);

  await test.step("set a PIN", async () => {
    await clickButton(page, "Get started");
    await submitPin(page, "Continue");
    await submitPin(page, "Continue");
    await clickButton(page, "Finish setup");
  });

  await test.step("import a browser export", async () => {
    await clickButton(page, "Import CSV");
    await pickFile(page, "Choose a file", Buffer.from(CHROME_EXPORT));
    await clickButton(page, "Add 2 entries");
    await clickButton(page, "Done");
  });

  await test.step("find and edit a login", async () => {
    await page.getByRole("searchbox").fill("cafe");
    await expect(page.getByText("Alder Bank")).toBeHidden();
    await clickButton(page, /^Café Stream/);
    await clickButton(page, "Edit");
    await fillInput(page, "Username", "mia@stream.example");
    await clickButton(page, "Save");
    await clickButton(page, "Back");
  });

  await test.step("add a linked subscription and see its cost", async () => {
    await openTab(page, "Subscriptions");
    await clickButton(page, "Add subscription");
    await fillInput(page, "Name", "Family plan");
    await fillInput(page, "Amount", "12.50");
    await clickButton(page, /^Linked login/);
    await page.getByRole("dialog").getByText("Café Stream").click();
    await clickButton(page, "Save");
    await expect(page.getByLabel("Per year, $150.00")).toBeVisible();
  });

  await test.step("restart and unlock", async () => {
    await page.reload();
    await submitPin(page, "Unlock");
    await openTab(page, "Subscriptions");
    await clickButton(page, /Family plan/);
    await clickButton(page, /Linked login/);
    await expect(page.getByText("mia@stream.example").filter({ visible: true })).toBeVisible();
  });
});
