import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { createTimeZone } from "@/domain/subscriptions/timeZone";
import type { DatePickerProps } from "@/services/nativeViews";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { useTheme } from "@/ui/theme";

import { getTimeZoneName } from "./timeZoneName";

/** The system's pickers take an instant. Unlike midnight, noon exists on every day. */
const PICKER_HOUR = 12;

function convertToInstant(isoDate: string): Date {
  return new Date(createTimeZone(getTimeZoneName()).getTimestamp(isoDate, PICKER_HOUR));
}

function convertToIsoDate(instant: Date): string {
  return createTimeZone(getTimeZoneName()).getDate(instant.getTime());
}

/** The library's component reopens the dialog whenever a callback changes, which resets the selection. */
function AndroidDateDialog({ value, onSelect, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: convertToInstant(value),
      onValueChange(_event, instant) {
        onSelect(convertToIsoDate(instant));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);
  return null;
}

function IosDateSheet({ label, value, onSelect, onClose }: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const [instant, setInstant] = useState(() => convertToInstant(value));

  function confirmDate(): void {
    onSelect(convertToIsoDate(instant));
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        value={instant}
        display="inline"
        locale={i18n.language}
        themeVariant={colorScheme}
        accentColor={colors.accent}
        onValueChange={(_event, pickedInstant) => setInstant(pickedInstant)}
        style={styles.calendar}
      />
      <Button label={t("common.done")} onPress={confirmDate} />
    </Sheet>
  );
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === "android" ? <AndroidDateDialog {...props} /> : <IosDateSheet {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
