import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { DatePickerProps } from "@/services/nativeViews";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { useTheme } from "@/ui/theme";

export function DatePicker({ label, value, onSelect, onClose }: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const [date, setDate] = useState(() => parseISO(value));

  function confirmDate(confirmedDate: Date): void {
    onSelect(lightFormat(confirmedDate, "yyyy-MM-dd"));
    onClose();
  }

  // Android's picker is a dialog of its own; iOS's is a view.
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        value={date}
        onValueChange={(_, pickedDate) => confirmDate(pickedDate)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        value={date}
        display="inline"
        locale={i18n.language}
        themeVariant={colorScheme}
        accentColor={colors.accent}
        onValueChange={(_, pickedDate) => setDate(pickedDate)}
      />
      <Button label={t("common.done")} onPress={() => confirmDate(date)} />
    </Sheet>
  );
}
