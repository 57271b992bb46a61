import ArchiveIcon from "lucide-react-native/icons/archive";
import ArchiveRestoreIcon from "lucide-react-native/icons/archive-restore";
import CloudIcon from "lucide-react-native/icons/cloud";
import FileDownIcon from "lucide-react-native/icons/file-down";
import FileUpIcon from "lucide-react-native/icons/file-up";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import TagIcon from "lucide-react-native/icons/tag";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { countDaysBetween, getLocalDate } from "@/domain/subscriptions/calendarDate";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRestorableItems } from "@/hooks/useRestorableItems";
import { useToday } from "@/hooks/useToday";
import { Badge } from "@/ui/Badge";
import { Section } from "@/ui/Section";

import { LinkRow } from "./SettingsRows";

function useBackupAgeLabel(): string {
  const { t } = useTranslation();
  const today = useToday();
  const lastBackupAt = useStore(useStores().backup, (state) => state.lastBackupAt);
  if (lastBackupAt === null) return t("settings.backup.never");
  const dayCount = countDaysBetween(getLocalDate(lastBackupAt), today);
  return dayCount > 0 ? t("settings.backup.daysAgo", { count: dayCount }) : t("settings.backup.today");
}

export function DataSections(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { entitlement, sync } = useStores();
  const isPremium = useStore(entitlement, (state) => state.tier === "premium");
  const syncStatus = useStore(sync, (state) => (state.isPaused ? "paused" : state.status));
  const trashedItemCount = useRestorableItems().length;
  const backupAgeLabel = useBackupAgeLabel();
  const syncLabel = t(`settings.sync.${syncStatus}`);

  return (
    <>
      <Section label={t("settings.sections.data")}>
        <LinkRow
          icon={CloudIcon}
          title={t("sync.title")}
          value={syncStatus === "error" ? <Badge tone="danger" label={syncLabel} /> : syncLabel}
          onPress={() => navigation.navigate("Sync")}
        />
        <LinkRow
          icon={ArchiveIcon}
          title={t("settings.backup.title")}
          subtitle={backupAgeLabel}
          onPress={() => navigation.navigate("Backup")}
        />
        <LinkRow
          icon={ArchiveRestoreIcon}
          title={t("settings.restoreBackup")}
          onPress={() => navigation.navigate("RestoreBackup")}
        />
        <LinkRow
          icon={TagIcon}
          title={t("categories.title")}
          onPress={() => navigation.navigate("Categories", { itemKind: "entry" })}
        />
        <LinkRow
          icon={Trash2Icon}
          title={t("trash.title")}
          value={trashedItemCount > 0 && t("settings.trashedItems", { count: trashedItemCount })}
          onPress={() => navigation.navigate("Trash")}
        />
      </Section>
      <Section label={t("settings.sections.transfer")}>
        <LinkRow
          icon={FileDownIcon}
          title={t("settings.importCsv")}
          onPress={() => navigation.navigate("Import")}
        />
        <LinkRow
          icon={QrCodeIcon}
          title={t("settings.importAuthenticator")}
          onPress={() => navigation.navigate("AuthenticatorImport")}
        />
        <LinkRow
          icon={FileUpIcon}
          title={t("settings.exportCsv")}
          value={!isPremium && <Badge tone="accent" label={t("settings.premium.badge")} />}
          onPress={() => navigation.navigate("Export")}
        />
      </Section>
    </>
  );
}
