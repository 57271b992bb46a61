import type { Entry } from "@/domain/entries/entry";
import { applyEntryForm, type EntryForm, getEntryValues } from "@/domain/entries/entryForm";
import type { Vault } from "@/storage/vault";

/**
 * Saves the changes in `form` on top of the entry's state inside the transaction. `openedEntry` is the base
 * for an entry that is new, or that another phone deleted permanently. A saved entry leaves the trash.
 */
export function saveEntryForm(vault: Vault, form: EntryForm, openedEntry: Entry): Promise<void> {
  return vault.runTransaction((transaction) => {
    const currentItem = transaction.getCurrentRecord(form.entryId)?.item;
    const entry =
      currentItem?.kind === "entry"
        ? applyEntryForm(currentItem, form, Date.now())
        : applyEntryForm(openedEntry, { ...form, initialValues: getEntryValues(openedEntry) }, Date.now());
    return transaction.saveItems([{ ...entry, id: form.entryId, deletedAt: null }]);
  });
}
