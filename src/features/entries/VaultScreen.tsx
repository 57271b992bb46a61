import KeyRoundIcon from "lucide-react-native/icons/key-round";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import LockIcon from "lucide-react-native/icons/lock";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { TotpCodeRow } from "@/components/TotpCodeRow";
import type { Entry } from "@/domain/entries/entry";
import { ALL_ENTRIES_FILTER } from "@/domain/entries/entryFilter";
import { FREE_ITEM_LIMITS } from "@/domain/planLimits";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useItem } from "@/hooks/useItem";
import { usePlanLimitGuard } from "@/hooks/usePlanLimit";
import { Banner } from "@/ui/Banner";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { ListScreenLayout } from "@/ui/ListScreenLayout";
import { SearchBar } from "@/ui/SearchBar";
import { SectionHeading } from "@/ui/Section";
import { SPACING } from "@/ui/tokens";
import { useIsShortLayout } from "@/ui/useIsShortLayout";

import { EntryMenu } from "./EntryMenu";
import { FilterChips } from "./FilterChips";
import { NoResults } from "./NoResults";
import { SelectableEntryRow } from "./SelectableEntryRow";
import { SelectionBar } from "./SelectionBar";
import { useEntrySelection } from "./useEntrySelection";
import { useVaultSearch } from "./useVaultSearch";
import { VaultEntryRow } from "./VaultEntryRow";
import { groupByFavorite, type VaultRow } from "./vaultRows";

interface VaultScreenProps {
  /** At most one banner of another feature. It is shown above the unfiltered list. */
  prompt: ReactNode;
  /** Shown below the unfiltered list, so never beside two-factor codes. */
  adBanner: ReactNode;
}

function DamagedRecordsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useStore(useStores().vault, (state) => state.damagedRecordCount);
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t("entries.damaged.message", { count })}
      action={{ label: t("entries.damaged.restore"), onPress: () => navigation.navigate("RestoreBackup") }}
    />
  );
}

function EmptyVault(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={KeyRoundIcon}
      title={t("entries.emptyVault.title")}
      message={t("entries.emptyVault.message")}
      action={{
        label: t("entries.emptyVault.addLogin"),
        onPress: () => navigation.navigate("EntryEditor", { type: "login" }),
      }}
      secondaryAction={{
        label: t("entries.emptyVault.importCsv"),
        onPress: () => navigation.navigate("Import"),
      }}
    />
  );
}

function useEntryCountText(count: number): string {
  const { t } = useTranslation();
  const tier = useStore(useStores().entitlement, (state) => state.tier);
  const limit = FREE_ITEM_LIMITS.entry;
  return tier === "free" && count <= limit
    ? t("entries.vault.freeUsage", { used: count, limit })
    : t("entries.vault.count", { count });
}

export function VaultScreen({ prompt, adBanner }: VaultScreenProps): ReactNode {
  const { t } = useTranslation();
  const { session, vault } = useStores();
  const navigation = useAppNavigation();
  const guardPlanLimit = usePlanLimitGuard("entry");
  const entries = useStore(vault, (state) => state.entries);
  const countText = useEntryCountText(entries.length);
  const { query, setQuery, filter, setFilter, matches } = useVaultSearch(entries);
  const { selectedIds, selectEntries, toggleEntry, endSelection } = useEntrySelection();
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null);
  const menuEntry = useItem<Entry>(menuEntryId);
  const hasEntries = entries.length > 0;
  const isSearching = query.trim() !== "";
  const canShowBanners = !isSearching && filter.kind === "all" && !selectedIds;
  const rows = useMemo(() => (isSearching ? matches : groupByFavorite(matches)), [isSearching, matches]);
  const openEntry = useCallback(
    (entryId: string) => navigation.navigate("EntryDetail", { entryId }),
    [navigation],
  );

  function renderEntry(entry: Entry): ReactNode {
    if (selectedIds) {
      return (
        <SelectableEntryRow entry={entry} isSelected={selectedIds.has(entry.id)} onToggle={toggleEntry} />
      );
    }
    if (filter.kind === "codes") return <TotpCodeRow entry={entry} onPress={() => openEntry(entry.id)} />;
    return <VaultEntryRow entry={entry} onOpen={openEntry} onOpenMenu={setMenuEntryId} />;
  }

  const newEntryValues = filter.kind === "category" ? { categoryId: filter.categoryId } : undefined;
  const addAction = {
    label: t("entries.vault.addEntry"),
    onPress: () => guardPlanLimit(() => navigation.navigate("TemplatePicker", newEntryValues)),
  };
  // In a short window, a floating button would cover the button of the empty state.
  const isAddButtonInHeader = useIsShortLayout() && matches.length === 0;

  const headerActions = (
    <>
      {isAddButtonInHeader && !selectedIds && <IconButton icon={PlusIcon} {...addAction} />}
      {matches.length > 0 && !selectedIds && (
        <IconButton
          icon={ListChecksIcon}
          label={t("entries.selection.start")}
          onPress={() => selectEntries([])}
        />
      )}
      <IconButton icon={LockIcon} label={t("entries.vault.lockNow")} onPress={session.lockVault} />
    </>
  );

  const listHeader = (
    <>
      <DamagedRecordsBanner />
      {hasEntries ? (
        <>
          <SearchBar label={t("entries.search.vault")} value={query} onChangeText={setQuery} />
          <FilterChips entries={entries} filter={filter} onChange={setFilter} />
          {canShowBanners && prompt}
          {matches.length === 0 && (
            <NoResults
              query={query.trim()}
              filter={filter}
              onClearFilter={() => setFilter(ALL_ENTRIES_FILTER)}
            />
          )}
        </>
      ) : (
        <EmptyVault />
      )}
    </>
  );

  const selectionBar = selectedIds && (
    <SelectionBar
      selectedEntries={entries.filter((entry) => selectedIds.has(entry.id))}
      onSelectAll={() => selectEntries(matches.map((entry) => entry.id))}
      onDone={endSelection}
    />
  );

  return (
    <>
      <ListScreenLayout<VaultRow>
        title={t("common.tabs.vault")}
        subtitle={hasEntries ? countText : undefined}
        actions={headerActions}
        listHeader={listHeader}
        listFooter={hasEntries && canShowBanners && adBanner}
        footer={selectionBar}
        floatingAction={selectedIds || isAddButtonInHeader ? undefined : addAction}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={({ item: row, index }) =>
          row.kind === "heading" ? (
            <View style={[styles.heading, index > 0 && styles.laterHeading]}>
              <SectionHeading title={t(`entries.vault.${row.id}`)} />
            </View>
          ) : (
            <Card isFirst={rows[index - 1]?.kind !== "entry"} isLast={rows[index + 1]?.kind !== "entry"}>
              {renderEntry(row)}
            </Card>
          )
        }
      />
      {menuEntry && (
        <EntryMenu
          entry={menuEntry}
          onSelect={() => selectEntries([menuEntry.id])}
          onClose={() => setMenuEntryId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  laterHeading: { paddingTop: SPACING.lg },
});
