import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FREE_ITEM_LIMITS, type LimitedItemKind } from "@/domain/planLimits";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { Banner } from "@/ui/Banner";

export function OverLimitBanner({ kind, count }: { kind: LimitedItemKind; count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="accent"
      message={t(`import.${kind}.overLimit`, { count, limit: FREE_ITEM_LIMITS[kind] })}
      action={{
        label: t("import.upgrade"),
        onPress: () => navigation.navigate("Premium", { reason: `${kind}Limit` }),
      }}
    />
  );
}
