import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/ui/EmptyState";
import { ScreenLayout } from "@/ui/ScreenLayout";

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout title="Keydue">
      <EmptyState
        icon={CircleAlertIcon}
        tone="danger"
        title={t("ui.crash.title")}
        message={t("ui.crash.message")}
        action={{ label: t("common.tryAgain"), onPress: resetErrorBoundary }}
      />
    </ScreenLayout>
  );
}
