import CalendarIcon from "lucide-react-native/icons/calendar";
import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { isIsoDate } from "@/domain/isoDate";
import { getLocalDate } from "@/domain/subscriptions/calendarDate";
import { useServices } from "@/hooks/appContext";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useRowStyle } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";

interface DateRowProps {
  label: string;
  /** An ISO calendar date, or empty. Other text, which an import can produce, is shown as it is. */
  value: string | null;
  onChange: (value: string) => void;
  /** Gives an optional date a button that removes it. */
  onClear?: () => void;
  errorMessage?: string;
}

/** A row of a form that opens the system's date picker. */
export function DateRow({ label, value, onChange, onClear, errorMessage }: DateRowProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormat();
  const rowStyle = useRowStyle();
  const [pickerDate, setPickerDate] = useState<string | null>(null);
  const isoDate = value && isIsoDate(value) ? value : null;
  const valueText = isoDate ? formatDate(isoDate) : value || t("entries.notSet");

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(isoDate ?? getLocalDate(Date.now()));
  }

  return (
    <View style={rowStyle}>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={openPicker} style={styles.control}>
        <View style={styles.body}>
          <Text variant="label" color={errorMessage ? "danger" : undefined}>
            {label}
          </Text>
          <Text color={value ? "text" : "secondaryText"}>{valueText}</Text>
          {errorMessage ? (
            <Text role="alert" variant="secondary" color="danger">
              {errorMessage}
            </Text>
          ) : null}
        </View>
        <Icon icon={CalendarIcon} />
      </Touchable>
      {onClear && value ? (
        <View style={styles.clearButton}>
          <IconButton
            variant="plain"
            icon={XIcon}
            label={t("entries.removeField", { field: label })}
            onPress={onClear}
          />
        </View>
      ) : null}
      {pickerDate && (
        <DatePicker
          label={label}
          value={pickerDate}
          onSelect={onChange}
          onClose={() => setPickerDate(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  body: { flex: 1, gap: 2 },
  clearButton: { marginRight: -SPACING.md },
});
