import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/ui/EmptyState";
import { Spinner } from "@/ui/Spinner";

import type { Versions } from "./useVersions";

/** Says why there is no version to show. */
export function VersionsPlaceholder({ versions }: { versions: Versions }): ReactNode {
  const { t } = useTranslation();
  if (versions.status === "loading") return <Spinner />;
  if (versions.status === "loaded") return <EmptyState icon={Trash2Icon} title={t("history.deleted")} />;
  return (
    <EmptyState
      icon={CircleAlertIcon}
      tone="danger"
      title={t("history.readFailed")}
      action={{ label: t("common.tryAgain"), onPress: versions.reloadVersions }}
    />
  );
}
