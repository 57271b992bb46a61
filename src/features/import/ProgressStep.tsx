import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PaddedCard } from "@/ui/Card";
import { ProgressBar } from "@/ui/ProgressBar";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Spinner } from "@/ui/Spinner";

import type { ImportProgress } from "./useImportFlow";

/** The spinner is native, so it keeps moving while JavaScript is busy between two progress updates. */
export function ProgressStep({ stage, fraction }: ImportProgress): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t("import.title")}>
      <PaddedCard>
        <Spinner />
        <ProgressBar label={t(`import.progress.${stage}`)} progress={fraction} />
      </PaddedCard>
    </ScreenLayout>
  );
}
