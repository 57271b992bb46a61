import TextSizeIcon from "lucide-react-native/icons/a-large-small";
import CoinsIcon from "lucide-react-native/icons/coins";
import LanguagesIcon from "lucide-react-native/icons/languages";
import SunMoonIcon from "lucide-react-native/icons/sun-moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CurrencySelectRow } from "@/components/CurrencySelectRow";
import { type Language, LANGUAGES, MAX_TEXT_SCALE, MIN_TEXT_SCALE, THEMES } from "@/domain/settings";
import { useFormatLocale } from "@/hooks/useDateFormat";
import { RowIcon } from "@/ui/RowIcon";
import { Section } from "@/ui/Section";
import { SelectRow } from "@/ui/SelectRow";

import { useSetting } from "./useSetting";

const TEXT_SCALES = [MIN_TEXT_SCALE, 1, 1.1, 1.2, 1.3, MAX_TEXT_SCALE];

/** Not translated, so that users find their language whichever one is active. */
const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  "pt-BR": "Português (Brasil)",
  nl: "Nederlands",
  pl: "Polski",
  sv: "Svenska",
  tr: "Türkçe",
  ja: "日本語",
  ko: "한국어",
  "zh-Hans": "简体中文",
  hi: "हिन्दी",
  id: "Bahasa Indonesia",
};

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const percentFormat = new Intl.NumberFormat(useFormatLocale(), { style: "percent" });
  const [theme, setTheme] = useSetting("theme");
  const [textScale, setTextScale] = useSetting("textScale");
  const [language, setLanguage] = useSetting("language");
  const [homeCurrency, setHomeCurrency] = useSetting("homeCurrency");

  return (
    <Section label={t("settings.sections.preferences")}>
      <SelectRow
        leading={<RowIcon icon={SunMoonIcon} />}
        title={t("settings.theme.title")}
        options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
      <SelectRow
        leading={<RowIcon icon={TextSizeIcon} />}
        title={t("settings.textSize")}
        options={TEXT_SCALES.map((value) => ({ value, label: percentFormat.format(value) }))}
        value={textScale}
        onChange={setTextScale}
      />
      <SelectRow
        leading={<RowIcon icon={LanguagesIcon} />}
        title={t("settings.language.title")}
        options={[
          { value: "system", label: t("settings.language.system") },
          ...LANGUAGES.map((value) => ({ value, label: NATIVE_LANGUAGE_NAMES[value] })),
        ]}
        value={language}
        onChange={setLanguage}
      />
      <CurrencySelectRow
        leading={<RowIcon icon={CoinsIcon} />}
        title={t("settings.homeCurrency")}
        value={homeCurrency}
        onChange={setHomeCurrency}
      />
    </Section>
  );
}
