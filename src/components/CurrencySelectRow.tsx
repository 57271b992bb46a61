import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CURRENCY_CODES, type CurrencyCode } from "@/domain/subscriptions/currency";
import { SelectRow } from "@/ui/SelectRow";

interface CurrencySelectRowProps {
  title: string;
  value: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
  leading?: ReactNode;
}

/** The names are translated messages, because Hermes has no Intl.DisplayNames. */
export function CurrencySelectRow(rowProps: CurrencySelectRowProps): ReactNode {
  const { t } = useTranslation();
  const options = CURRENCY_CODES.map((code) => ({
    value: code,
    label: code,
    description: t(`subscriptions.currencies.${code}`),
  }));
  return <SelectRow {...rowProps} options={options} />;
}
