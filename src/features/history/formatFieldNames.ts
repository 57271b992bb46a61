import type { TFunction } from "i18next";

import type { ChangedField } from "@/domain/history";

export function formatFieldNames(t: TFunction, fields: ChangedField[]): string {
  return fields
    .map(({ kind, name }) =>
      kind === "entry" ? t(`entries.fields.${name}`) : t(`subscriptions.fields.${name}`),
    )
    .join(", ");
}
