import { dequal } from "dequal/lite";

import type { RouteRequest } from "@/routes";
import type { AppLifecycle } from "@/services/appLifecycle";
import type { Vault } from "@/storage/vault";

import type { RouteRequestStore } from "./routeRequestStore";
import type { SessionStore } from "./sessionStore";
import { ignoreError } from "./store";

const COLLECTION = "drafts";
const KEY = "editor";

interface Draft {
  route: RouteRequest;
  values: unknown;
}

/** Keeps the open editor's unsaved values, encrypted, across a lock or a restart, and reopens the editor. */
export interface EditorDrafts {
  setDraft: (draft: Draft) => void;
  /** Returns the values of the draft for `route`, or undefined. */
  getDraftValues: (route: RouteRequest) => unknown;
  discardDraft: () => void;
}

export function createEditorDrafts(
  session: SessionStore,
  routeRequests: RouteRequestStore,
  appLifecycle: AppLifecycle,
): EditorDrafts {
  let draft: Draft | null = null;

  function persistDraft(vault: Vault): void {
    const value = draft;
    if (value)
      vault.runTransaction(({ localData }) => localData.setValue(COLLECTION, KEY, value)).catch(ignoreError);
  }

  session.addUnlockedEffect((vault) => {
    let isLocked = false;
    vault
      .runTransaction(({ localData }) => localData.getValue<Draft>(COLLECTION, KEY))
      .then((storedDraft) => {
        if (!storedDraft || isLocked) return;
        draft = storedDraft;
        routeRequests.requestRoute(storedDraft.route);
      }, ignoreError);
    // The system can kill the app in the background before it locks.
    const unsubscribe = appLifecycle.subscribe((visibility) => {
      if (visibility !== "active") persistDraft(vault);
    });
    return () => {
      isLocked = true;
      unsubscribe();
      persistDraft(vault);
      draft = null;
    };
  });

  return {
    setDraft(value) {
      if (session.getState().status === "unlocked") draft = value;
    },
    getDraftValues: (route) =>
      draft?.route.name === route.name && dequal(draft.route.params, route.params) ? draft.values : undefined,
    discardDraft() {
      // An editor that unmounts because of a lock keeps its draft.
      if (!draft || session.getState().status !== "unlocked") return;
      draft = null;
      session
        .getVault()
        .runTransaction(({ localData }) => localData.deleteValue(COLLECTION, KEY))
        .catch(ignoreError);
    },
  };
}
