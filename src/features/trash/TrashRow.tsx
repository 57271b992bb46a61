import Trash2Icon from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ItemIcon } from "@/components/ItemIcon";
import { getEntrySummary } from "@/domain/entries/entrySummary";
import { getItemName, type Item } from "@/domain/item";
import { Button } from "@/ui/Button";
import { useRowStyle } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

const WARNING_DAY_COUNT = 3;

interface TrashRowProps {
  item: Item;
  remainingDayCount: number;
  onRestore: () => void;
  onDelete: () => void;
}

export function TrashRow({ item, remainingDayCount, onRestore, onDelete }: TrashRowProps): ReactNode {
  const { t } = useTranslation();
  const rowStyle = useRowStyle();
  const isNarrow = useIsNarrowLayout();
  const name = getItemName(item);
  const description =
    item.kind === "entry"
      ? getEntrySummary(item) || t(`entries.types.${item.type}`)
      : t(`trash.kinds.${item.kind}`);
  const buttons = (
    <View style={[styles.buttons, isNarrow && styles.stackedButtons]}>
      <Button
        isCompact
        variant={isNarrow ? "secondary" : "text"}
        label={t("trash.restore")}
        accessibilityLabel={t("trash.restoreItem", { name })}
        onPress={onRestore}
      />
      <IconButton
        variant="plain"
        icon={Trash2Icon}
        color="danger"
        label={t("trash.deleteItem", { name })}
        onPress={onDelete}
      />
    </View>
  );

  return (
    <View style={rowStyle}>
      {!isNarrow && <ItemIcon item={item} />}
      <View style={styles.body}>
        <Text numberOfLines={2}>{name}</Text>
        <Text variant="secondary" numberOfLines={1}>
          {description}
        </Text>
        <Text variant="secondary" color={remainingDayCount <= WARNING_DAY_COUNT ? "warning" : undefined}>
          {remainingDayCount > 0 ? t("trash.daysLeft", { count: remainingDayCount }) : t("trash.expired")}
        </Text>
        {isNarrow && buttons}
      </View>
      {!isNarrow && buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  buttons: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  stackedButtons: { justifyContent: "space-between", paddingTop: SPACING.sm },
});
