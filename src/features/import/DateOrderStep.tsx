import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DateOrder } from "@/domain/import/dateText";
import type { AmbiguousDate } from "@/domain/import/subscriptionTable";
import { useDateFormat } from "@/hooks/useDateFormat";
import { ListRow } from "@/ui/ListRow";
import { Paragraph } from "@/ui/Paragraph";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";

const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;

interface DateOrderStepProps {
  date: AmbiguousDate;
  onSelect: (dateOrder: DateOrder) => void;
  onBack: () => void;
}

export function DateOrderStep({ date, onSelect, onBack }: DateOrderStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  return (
    <ScreenLayout title={t("import.dateOrder.title")} onBack={onBack}>
      <Paragraph>{t("import.dateOrder.question", { date: date.text })}</Paragraph>
      <Section footnote={t("import.dateOrder.footnote")}>
        {DATE_ORDERS.map((order) => (
          <ListRow
            key={order}
            title={formatDate(date[order])}
            subtitle={t(`import.dateOrder.${order}`)}
            hasChevron
            onPress={() => onSelect(order)}
          />
        ))}
      </Section>
    </ScreenLayout>
  );
}
