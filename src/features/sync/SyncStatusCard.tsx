import type { TFunction } from "i18next";
import CheckIcon from "lucide-react-native/icons/check";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import PauseIcon from "lucide-react-native/icons/pause";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { StatusCard, type StatusCardProps } from "@/components/StatusCard";
import { getItemName } from "@/domain/item";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useItem } from "@/hooks/useItem";
import type { SyncProblem, SyncState } from "@/stores/syncState";
import { Button } from "@/ui/Button";
import { ProgressBar } from "@/ui/ProgressBar";

import { SetUpAgainButton } from "./SetUpAgainButton";
import { useSyncAction } from "./useSyncAction";

/** The user can do nothing different about the other problems, so they share the text of `serverError`. */
const EXPLAINED_PROBLEMS = [
  "unreachable",
  "unauthorized",
  "rateLimited",
  "recordTooLarge",
  "vaultFull",
  "mismatch",
  "recoveryConflict",
  "storage",
] as const satisfies SyncProblem[];

function describeStatus(
  t: TFunction,
  { status, isPaused, problem }: SyncState,
  name: string,
): StatusCardProps {
  if (problem && problem !== "timeout" && (!isPaused || problem === "unauthorized")) {
    const key = EXPLAINED_PROBLEMS.find((candidate) => candidate === problem) ?? "serverError";
    const message = t(`sync.problems.${key}.message`, { name });
    return { icon: CircleAlertIcon, tone: "warning", title: t(`sync.problems.${key}.title`), message };
  }
  if (isPaused) {
    return {
      icon: PauseIcon,
      tone: "warning",
      title: t("sync.status.paused"),
      message: t("sync.status.pausedMessage"),
    };
  }
  if (status === "off") {
    return {
      icon: CloudOffIcon,
      tone: "neutral",
      title: t("sync.status.off"),
      message: t("sync.status.offMessage"),
    };
  }
  if (status === "syncing") {
    const message = t(problem === "timeout" ? "sync.status.slowMessage" : "sync.status.syncingMessage");
    return { icon: RefreshCwIcon, tone: "accent", title: t("sync.status.syncing"), message };
  }
  return {
    icon: CheckIcon,
    tone: "success",
    title: t("sync.status.idle"),
    message: t("sync.status.idleMessage"),
  };
}

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const navigation = useAppNavigation();
  const state = useStore(sync);
  const oversizedItem = useItem(state.oversizedItemId);
  const [syncNow, isSyncing] = useSyncAction(sync.syncNow);
  const isRevoked = state.problem === "unauthorized";
  const needsNewKey = state.problem === "recoveryConflict";

  return (
    <StatusCard {...describeStatus(t, state, oversizedItem ? getItemName(oversizedItem) : "")}>
      {state.downloadProgress !== null && (
        <ProgressBar label={t("sync.status.downloading")} progress={state.downloadProgress} />
      )}
      {isRevoked && <SetUpAgainButton />}
      {needsNewKey && (
        <Button
          label={t("recovery.prompt.reviewAction")}
          onPress={() => navigation.navigate("RecoveryKey")}
        />
      )}
      {state.isPaused && !isRevoked && (
        <Button
          label={t("sync.seePremium")}
          onPress={() => navigation.navigate("Premium", { reason: "sync" })}
        />
      )}
      {state.status !== "off" && state.downloadProgress === null && (
        <Button
          variant={state.problem && !isRevoked && !needsNewKey ? "primary" : "secondary"}
          label={t("sync.syncNow")}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      )}
    </StatusCard>
  );
}
