import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices, useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { BannerId } from "@/services/ads";
import { ignoreError } from "@/stores/store";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { IconTile } from "@/ui/Tile";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

import { BENEFIT_ICONS } from "./benefitIcons";

function HouseBanner(): ReactNode {
  const { t } = useTranslation();
  const { ads } = useServices();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const [bannerId, setBannerId] = useState<BannerId | null>(null);

  useEffect(() => {
    ads.loadBanner().then(setBannerId, ignoreError);
  }, [ads]);

  if (!bannerId) return null;
  return (
    <Card>
      <ListRow
        title={t(`premium.ads.${bannerId}.title`)}
        subtitle={t(`premium.ads.${bannerId}.message`)}
        leading={!isNarrow && <IconTile icon={BENEFIT_ICONS[bannerId]} tone="accent" />}
        trailing={<Badge label={t("premium.ads.badge")} />}
        onPress={() => navigation.navigate("Premium")}
      />
    </Card>
  );
}

/** Renders nothing on Premium or when loading fails. Never render it on a screen that shows a secret. */
export function AdBanner(): ReactNode {
  const isFreePlan = useStore(useStores().entitlement, (state) => state.tier === "free");
  return isFreePlan && <HouseBanner />;
}
