import { createStore, type StoreApi } from "zustand/vanilla";

import type { AutofillRequest, Credentials } from "@/domain/autofill/request";
import type { CredentialIdentity } from "@/domain/autofill/snapshot";
import type { Autofill, AutofillExtension, AutofillStatus } from "@/services/autofill";

interface FakeAutofillExtension extends AutofillExtension {
  snapshot: Uint8Array | null;
  configurationJson: string | null;
  identities: CredentialIdentity[];
}

export interface FakeAutofill extends Autofill {
  status: AutofillStatus;
  /** The id of the request whose picker is open. */
  openRequestId: StoreApi<string | null>;
  filledCredentials: Credentials[];
  /** Returns the id of `request`. */
  openPicker: (request: AutofillRequest) => string;
  /** Null unless a picker intercepts the button. */
  pressBackButton: (() => void) | null;
}

export function createFakeAutofillExtension(): FakeAutofillExtension {
  const extension: FakeAutofillExtension = {
    snapshot: null,
    configurationJson: null,
    identities: [],
    writeSnapshot: async (envelope) => void (extension.snapshot = envelope),
    deleteSnapshot: async () => void (extension.snapshot = null),
    writeConfiguration: async (json) => void (extension.configurationJson = json),
    replaceIdentities: async (identities) => void (extension.identities = identities),
  };
  return extension;
}

/** Acts as Android, or as iOS when it has an `extension`. Opening a setting turns that setting on. */
export function createFakeAutofill(extension: AutofillExtension | null = null): FakeAutofill {
  const requests = new Map<string, AutofillRequest>();
  const openRequestId = createStore<string | null>(() => null);
  const autofill: FakeAutofill = {
    status: { isSupported: true, isEnabled: false, isEnabledInChrome: extension ? null : false },
    openRequestId,
    filledCredentials: [],
    extension,
    getStatus: async () => ({ ...autofill.status }),
    openSystemSettings: async () => void (autofill.status.isEnabled = true),
    openChromeSettings: async () => void (autofill.status.isEnabledInChrome = true),
    openPicker(request) {
      const requestId = `request-${requests.size}`;
      requests.set(requestId, request);
      openRequestId.setState(requestId);
      return requestId;
    },
    getRequest: (requestId) => requests.get(requestId) ?? null,
    async completeFill(_requestId, { username, password }) {
      autofill.filledCredentials.push({ username, password });
      openRequestId.setState(null);
    },
    closePicker: async () => openRequestId.setState(null),
    pressBackButton: null,
    interceptBackButton(listener) {
      autofill.pressBackButton = listener;
      return () => void (autofill.pressBackButton = null);
    },
  };
  return autofill;
}
