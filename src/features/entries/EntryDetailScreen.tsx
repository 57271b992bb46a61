import { useIsFocused } from "@react-navigation/native";
import HistoryIcon from "lucide-react-native/icons/history";
import StarIcon from "lucide-react-native/icons/star";
import { type ComponentType, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BreachStatus } from "@/components/BreachStatus";
import { ConflictBanner } from "@/components/ConflictBanner";
import { EntryFields } from "@/components/EntryFields";
import { EntryIcon } from "@/components/EntryIcon";
import { TotpCard } from "@/components/TotpCard";
import type { Entry } from "@/domain/entries/entry";
import { isTrashed } from "@/domain/itemBase";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useCategories } from "@/hooks/useCategories";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useItem } from "@/hooks/useItem";
import type { ScreenProps } from "@/routes";
import { ActionRow } from "@/ui/ActionSheet";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

import { useEntryActions } from "./useEntryActions";

const ICON_SIZE = 64;

interface EntryDetailSlots {
  LinkedSubscriptions: ComponentType<{ entry: Entry }>;
}

function EntryHeader({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const category = useCategories("entry").find(({ id }) => id === entry.categoryId);
  const type = t(`entries.types.${entry.type}`);
  return (
    <View style={styles.header}>
      <EntryIcon entry={entry} size={ICON_SIZE} />
      <View style={styles.titles}>
        <Text role="heading" variant="title" isCentered>
          {entry.title}
        </Text>
        <Text variant="secondary" isCentered>
          {category ? t("entries.detail.typeAndCategory", { type, category: category.name }) : type}
        </Text>
      </View>
    </View>
  );
}

function EntryDetail({ entry, LinkedSubscriptions }: EntryDetailSlots & { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormat();
  const { toggleFavorite, editEntry, deleteEntry } = useEntryActions(entry);
  const headerActions = (
    <>
      <IconButton
        icon={StarIcon}
        color={entry.favorite ? "accent" : "text"}
        isFilled={entry.favorite}
        label={toggleFavorite.label}
        onPress={toggleFavorite.onPress}
      />
      <Button isCompact variant="secondary" label={editEntry.label} onPress={editEntry.onPress} />
    </>
  );
  return (
    <ScreenLayout onBack={() => navigation.goBack()} actions={headerActions}>
      <EntryHeader entry={entry} />
      <ConflictBanner itemId={entry.id} />
      <TotpCard entry={entry} />
      <EntryFields entry={entry} />
      <BreachStatus entry={entry} />
      <LinkedSubscriptions entry={entry} />
      <Card>
        <ActionRow
          icon={HistoryIcon}
          label={t("common.history")}
          onPress={() => navigation.navigate("History", { itemId: entry.id })}
        />
        <ActionRow {...deleteEntry} />
      </Card>
      <Text variant="secondary" isCentered>
        {t("entries.detail.lastEdited", { date: formatDateTime(entry.updatedAt) })}
      </Text>
    </ScreenLayout>
  );
}

/** Closes itself once its entry is deleted, here or on another phone. */
export function EntryDetailScreen({
  navigation,
  route,
  LinkedSubscriptions,
}: ScreenProps<"EntryDetail"> & EntryDetailSlots): ReactNode {
  const entry = useItem<Entry>(route.params.entryId);
  const isFocused = useIsFocused();
  const isDeleted = !entry || isTrashed(entry);

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  // The key hides revealed secrets when the route is reused for another entry.
  return entry && <EntryDetail key={entry.id} entry={entry} LinkedSubscriptions={LinkedSubscriptions} />;
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: SPACING.sm },
  titles: { alignSelf: "stretch" },
});
