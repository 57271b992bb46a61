import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EntryFields } from "@/components/EntryFields";
import { ItemIcon } from "@/components/ItemIcon";
import { SubscriptionFields } from "@/components/SubscriptionFields";
import { TotpCard } from "@/components/TotpCard";
import type { Entry } from "@/domain/entries/entry";
import type { Item } from "@/domain/item";
import { useCategories } from "@/hooks/useCategories";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

function EntryVersionFields({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const category = useCategories("entry").find(({ id }) => id === entry.categoryId);
  return (
    <>
      <Card>
        <ListRow
          leading={<ItemIcon item={entry} />}
          title={entry.title}
          subtitle={category?.name}
          value={entry.favorite && <Badge label={t("entries.fields.favorite")} />}
        />
      </Card>
      <EntryFields entry={entry} />
      <TotpCard entry={entry} />
    </>
  );
}

/** Every field of one version, read-only, as cards that the parent spaces. */
export function VersionFields({ item }: { item: Item }): ReactNode {
  if (item.kind === "entry") return <EntryVersionFields entry={item} />;
  return (
    <>
      <Card>
        <ListRow leading={<ItemIcon item={item} />} title={item.name} />
      </Card>
      {item.kind === "subscription" && <SubscriptionFields subscription={item} />}
    </>
  );
}
