import type { EntryType } from "@/domain/entries/entry";

export type EntryRoutes = {
  TemplatePicker: undefined;
  EntryDetail: { entryId: string };
  EntryEditor: { type: EntryType } | { entryId: string; shouldOpenGenerator?: boolean };
};
