import type { AutofillCaller, Credentials } from "@/domain/autofill/request";

import type { DevApp, DevControl } from "../devEnvironment";
import { createFakeAutofill } from "../fakeAutofill";
import { createChromeCaller, SHOP_APP_CALLER } from "../sampleAutofillCallers";

const GITHUB_CALLER = createChromeCaller("https://github.com");
const SUBMITTED_CREDENTIALS = { username: "alex@example.com", password: "fJ4!rWz8#nTq2-Lc6" };

/** Separate from `services.autofill`, so that sample requests also open on a phone, where that one is real. */
export const sampleAutofill = createFakeAutofill();

function openPicker(caller: AutofillCaller, credentials: Credentials | null = null): void {
  sampleAutofill.openPicker({ caller, credentials });
}

/** The requests refer to the items of the sample vault. */
export function listAutofillControls({ stores }: DevApp): DevControl[] {
  return [
    { name: "Autofill: saved site", run: () => openPicker(GITHUB_CALLER) },
    {
      name: "Autofill: saved site, locked",
      run() {
        stores.session.lockVault();
        openPicker(GITHUB_CALLER);
      },
    },
    {
      name: "Autofill: look-alike site",
      run: () => openPicker(createChromeCaller("https://github.com.account-verification.example")),
    },
    { name: "Autofill: unknown app", run: () => openPicker(SHOP_APP_CALLER) },
    {
      name: "Autofill: web view",
      run: () => openPicker({ ...SHOP_APP_CALLER, webOrigin: "https://github.com" }),
    },
    {
      name: "Autofill: save a new login",
      run: () => openPicker(createChromeCaller("https://www.wikipedia.org"), SUBMITTED_CREDENTIALS),
    },
    {
      name: "Autofill: save a changed password",
      run: () => openPicker(GITHUB_CALLER, SUBMITTED_CREDENTIALS),
    },
  ];
}
