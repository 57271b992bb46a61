import type { EntryType } from "@/domain/entries/entry";

export type EntryRoutes = {
  TemplatePicker: { categoryId: string } | undefined;
  EntryDetail: { entryId: string };
  EntryEditor: { type: EntryType; categoryId?: string } | { entryId: string; shouldOpenGenerator?: boolean };
};
