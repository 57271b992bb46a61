import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { EntryRow } from "@/components/EntryRow";
import { isFillableEntry } from "@/domain/autofill/matchRule";
import { type AutofillTarget, findTargetEntries } from "@/domain/autofill/target";
import type { Entry } from "@/domain/entries/entry";
import { searchEntries } from "@/domain/entries/search";
import { useStores } from "@/hooks/appContext";
import { Badge } from "@/ui/Badge";
import { Banner } from "@/ui/Banner";
import { Card } from "@/ui/Card";
import { ListScreenLayout } from "@/ui/ListScreenLayout";
import { SearchBar } from "@/ui/SearchBar";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

import { FillConfirmationSheet } from "./FillConfirmationSheet";
import { useFillLogin } from "./useFillLogin";
import { usePickerHeader } from "./usePickerHeader";

interface LoginRow {
  entry: Entry;
  isMatch: boolean;
  isFirst: boolean;
  isLast: boolean;
}

function createSectionRows(entries: Entry[], isMatch: boolean): LoginRow[] {
  return entries.map((entry, index) => ({
    entry,
    isMatch,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

export function FillScreen({ target }: { target: AutofillTarget }): ReactNode {
  const { t } = useTranslation();
  const header = usePickerHeader(target);
  const fillLogin = useFillLogin();
  const entries = useStore(useStores().vault, (state) => state.entries);
  const [searchText, setSearchText] = useState("");
  const [unconfirmedEntry, setUnconfirmedEntry] = useState<Entry | null>(null);
  const query = useDeferredValue(searchText.trim());

  const matches = useMemo(() => findTargetEntries(entries, target), [entries, target]);
  const rows = useMemo(() => {
    const matchRows = createSectionRows(searchEntries(matches, query), true);
    if (query === "" && matches.length > 0) return matchRows;
    const matchSet = new Set(matches);
    const otherLogins = searchEntries(entries, query).filter(
      (entry) => isFillableEntry(entry) && !matchSet.has(entry),
    );
    return matchRows.concat(createSectionRows(otherLogins, false));
  }, [entries, matches, query]);

  function getNotice(): string | null {
    if (query !== "") return rows.length === 0 ? t("autofill.picker.noResults", { query }) : null;
    if (rows.length === 0) return t("autofill.picker.noLogins");
    if (matches.length > 0) return null;
    const isInsecure = target.kind === "site" && !target.isHttps;
    return t(isInsecure ? "autofill.picker.confirmInsecure" : "autofill.picker.noMatches", {
      name: target.name,
    });
  }

  function renderRow({ entry, isMatch, isFirst, isLast }: LoginRow): ReactElement {
    return (
      <>
        {isFirst && (
          <Text role="heading" variant="control" color="secondaryText" style={styles.sectionLabel}>
            {isMatch ? t("autofill.picker.matches", { name: target.name }) : t("autofill.picker.otherLogins")}
          </Text>
        )}
        <Card isFirst={isFirst} isLast={isLast}>
          <EntryRow
            entry={entry}
            value={entry.totpSecret ? <Badge label={t("autofill.fill.hasCode")} /> : null}
            onPress={() => (isMatch ? fillLogin(entry) : setUnconfirmedEntry(entry))}
          />
        </Card>
      </>
    );
  }

  const notice = getNotice();
  return (
    <>
      <ListScreenLayout
        title={t("autofill.picker.title")}
        {...header}
        data={rows}
        keyExtractor={(row) => row.entry.id}
        renderItem={({ item }) => renderRow(item)}
        listHeader={
          <>
            <SearchBar label={t("autofill.picker.search")} value={searchText} onChangeText={setSearchText} />
            {notice !== null && <Banner message={notice} />}
          </>
        }
        listFooter={
          rows.some((row) => row.entry.totpSecret) && (
            <Text variant="secondary" style={styles.footnote}>
              {t("autofill.fill.codeHint")}
            </Text>
          )
        }
      />
      {unconfirmedEntry && (
        <FillConfirmationSheet
          entry={unconfirmedEntry}
          target={target}
          onClose={() => setUnconfirmedEntry(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  footnote: { paddingHorizontal: SPACING.lg },
});
