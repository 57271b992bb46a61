import ExternalLinkIcon from "lucide-react-native/icons/external-link";
import GlobeIcon from "lucide-react-native/icons/globe";
import WandSparklesIcon from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { findEntrySite, getChangePasswordUrl } from "@/domain/audit/changePasswordUrl";
import type { Entry } from "@/domain/entries/entry";
import { getDisplayHost } from "@/domain/siteUrl";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { ListRow } from "@/ui/ListRow";
import { IconTile } from "@/ui/Tile";
import { useToast } from "@/ui/toast";

interface PasswordFixRowsProps {
  entry: Entry;
  /** Adds a link to the saved URL, for sites without a change-password page. */
  hasSiteLink?: boolean;
  /** Called before the editor opens. */
  onNavigate?: () => void;
}

/** Rows of a Card that lead to replacing the entry's password, on its site and in the vault. */
export function PasswordFixRows({ entry, hasSiteLink, onNavigate }: PasswordFixRowsProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  const site = findEntrySite(entry);
  const changePasswordUrl = site && getChangePasswordUrl(site);
  const [openUrl] = useAsyncAction(
    (url: string) => Linking.openURL(url),
    () => showToast(t("security.fix.openFailed")),
  );

  function openGenerator(): void {
    onNavigate?.();
    navigation.navigate("EntryEditor", { entryId: entry.id, shouldOpenGenerator: true });
  }

  return (
    <>
      {site && changePasswordUrl ? (
        <ListRow
          role="link"
          leading={<IconTile icon={ExternalLinkIcon} />}
          title={t("security.fix.changeOnSite")}
          subtitle={getDisplayHost(site)}
          onPress={() => openUrl(changePasswordUrl)}
        />
      ) : null}
      {site && hasSiteLink && (
        <ListRow
          role="link"
          leading={<IconTile icon={GlobeIcon} />}
          title={t("security.fix.openSite")}
          subtitle={changePasswordUrl ? t("security.fix.openSiteHint") : getDisplayHost(site)}
          onPress={() => openUrl(site.href)}
        />
      )}
      <ListRow
        hasChevron
        leading={<IconTile icon={WandSparklesIcon} />}
        title={t("security.fix.generate")}
        onPress={openGenerator}
      />
    </>
  );
}
