import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { UnlockPanel } from "@/components/UnlockPanel";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { ScreenProps } from "@/routes";
import { Banner } from "@/ui/Banner";
import { EmptyState } from "@/ui/EmptyState";
import { Logo } from "@/ui/Logo";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Text } from "@/ui/Text";
import { useToast } from "@/ui/toast";
import { SPACING } from "@/ui/tokens";
import { useIsShortLayout } from "@/ui/useIsShortLayout";

import { RecoveryOptions } from "./RecoveryOptions";

function LockHeader(): ReactNode {
  const { t } = useTranslation();
  const isShort = useIsShortLayout();
  return (
    <View style={[styles.header, !isShort && styles.tallHeader]}>
      <Logo size={isShort ? 40 : 64} />
      <Text role="heading" variant="title" isCentered maxFontSizeMultiplier={1.2}>
        {t("lock.title")}
      </Text>
    </View>
  );
}

function ReadFailedScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useStores();
  const { showToast } = useToast();
  const [reloadSession] = useAsyncAction(async () => {
    await session.loadSession();
    if (session.getState().status === "readFailed") showToast(t("lock.readFailed.retryFailed"));
  });
  return (
    <ScreenLayout>
      <LockHeader />
      <EmptyState
        icon={CircleAlertIcon}
        tone="danger"
        title={t("lock.readFailed.title")}
        message={t("lock.readFailed.message")}
        action={{ label: t("common.tryAgain"), onPress: reloadSession }}
      />
    </ScreenLayout>
  );
}

export function LockScreen({ navigation }: ScreenProps<"Lock">): ReactNode {
  const { t } = useTranslation();
  const { status, hasEraseFailed } = useStore(useStores().session);

  if (status === "readFailed") return <ReadFailedScreen />;
  if (status === "keysUnavailable") {
    return (
      <ScreenLayout title={t("lock.keysUnavailable.title")}>
        <Banner tone="warning" message={t("lock.keysUnavailable.message")} />
        <RecoveryOptions />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout>
      <LockHeader />
      {hasEraseFailed && <Banner tone="danger" message={t("lock.erase.failed")} />}
      <UnlockPanel
        secondaryAction={{ label: t("lock.forgot.title"), onPress: () => navigation.navigate("ForgotPin") }}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: SPACING.sm, paddingTop: SPACING.md },
  tallHeader: { gap: SPACING.lg, paddingTop: 64 },
});
