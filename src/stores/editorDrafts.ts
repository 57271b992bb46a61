import { dequal } from "dequal/lite";

import type { RouteRequest } from "@/routes";
import type { AppLifecycle } from "@/services/appLifecycle";
import type { Database } from "@/storage/database";
import { deleteLocalCollection } from "@/storage/localData";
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
  /** For an editor that closes. It does nothing once the vault is locked, since a lock closes every editor. */
  discardDraft: () => void;
  /** For values that were saved. It also deletes a draft that a lock stored during the save. */
  deleteDraft: () => void;
}

export function createEditorDrafts(
  session: SessionStore,
  database: Database,
  routeRequests: RouteRequestStore,
  appLifecycle: AppLifecycle,
): EditorDrafts {
  let draft: Draft | null = null;

  function persistDraft(vault: Vault): void {
    const value = draft;
    if (value)
      vault.runTransaction(({ localData }) => localData.setValue(COLLECTION, KEY, value)).catch(ignoreError);
  }

  function deleteDraft(): void {
    draft = null;
    database.runTransaction((sql) => deleteLocalCollection(sql, COLLECTION)).catch(ignoreError);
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
      if (draft && session.getState().status === "unlocked") deleteDraft();
    },
    deleteDraft,
  };
}
