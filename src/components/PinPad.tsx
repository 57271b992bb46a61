import { selectionAsync } from "expo-haptics";
import ArrowRightIcon from "lucide-react-native/icons/arrow-right";
import DeleteIcon from "lucide-react-native/icons/delete";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "@/domain/pin";
import { useServices } from "@/hooks/appContext";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { RADIUS, SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";
import { useIsShortLayout } from "@/ui/useIsShortLayout";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

function PinDots({ digitCount }: { digitCount: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filledStyle = { backgroundColor: colors.text, borderColor: colors.text };
  return (
    <View
      accessible
      role="img"
      aria-label={t("lock.pad.digitCount", { count: digitCount })}
      style={styles.dots}
    >
      {Array.from({ length: Math.max(MIN_PIN_LENGTH, digitCount) }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount ? filledStyle : { borderColor: colors.control }]}
        />
      ))}
    </View>
  );
}

interface PinPadProps {
  message: string;
  /** Replaces `message` until the next digit is entered. */
  errorMessage?: string | null;
  submitLabel: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** The pad is cleared before this is called. */
  onSubmit: (pin: string) => void;
}

/** The app's own keypad, so that no system or third-party keyboard receives the PIN. */
export function PinPad({
  message,
  errorMessage,
  submitLabel,
  isDisabled = false,
  isBusy = false,
  onSubmit,
}: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { appLifecycle } = useServices();
  const isShort = useIsShortLayout();
  const [pin, setPin] = useState("");
  const shownError = pin === "" ? errorMessage : null;
  const canSubmit = pin.length >= MIN_PIN_LENGTH && !isDisabled && !isBusy;
  const keyStyle = [styles.key, !isShort && styles.tallKey];

  // Otherwise whoever opens the app next could submit a PIN that the owner typed.
  useEffect(
    () =>
      appLifecycle.subscribe((visibility) => {
        if (visibility === "background") setPin("");
      }),
    [appLifecycle],
  );

  function appendDigit(digit: string): void {
    void selectionAsync();
    setPin((digits) => (digits + digit).slice(0, MAX_PIN_LENGTH));
  }

  function submitPin(): void {
    setPin("");
    onSubmit(pin);
  }

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled || isBusy}
        onPress={() => appendDigit(digit)}
        style={[keyStyle, { backgroundColor: isDisabled ? colors.fill : colors.card }]}
      >
        <Text variant="title" color={isDisabled ? "secondaryText" : "text"} maxFontSizeMultiplier={1.2}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.pad}>
      <View style={styles.status}>
        <Text color={shownError ? "danger" : "bodyText"} variant={isShort ? "secondary" : "body"} isCentered>
          {shownError ?? message}
        </Text>
        <PinDots digitCount={pin.length} />
      </View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          aria-label={t("lock.pad.deleteDigit")}
          disabled={pin === ""}
          onPress={() => setPin((digits) => digits.slice(0, -1))}
          onLongPress={() => setPin("")}
          style={keyStyle}
        >
          <Icon icon={DeleteIcon} color={pin === "" ? "secondaryText" : "text"} size={24} />
        </Touchable>
        {renderDigitKey("0")}
        <Touchable
          aria-label={submitLabel}
          aria-busy={isBusy}
          disabled={!canSubmit}
          onPress={submitPin}
          style={[keyStyle, { backgroundColor: canSubmit ? colors.primary : colors.fill }]}
        >
          {isBusy ? (
            <ActivityIndicator color={colors.text} />
          ) : (
            <Icon icon={ArrowRightIcon} color={canSubmit ? "onPrimary" : "secondaryText"} size={24} />
          )}
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, alignSelf: "center", width: "100%", maxWidth: 400, gap: SPACING.sm },
  status: { flexGrow: 1, justifyContent: "center", gap: SPACING.md, paddingBottom: SPACING.md },
  dots: { flexDirection: "row", justifyContent: "center", gap: 10 },
  dot: { width: 14, height: 14, borderWidth: 1.5, borderRadius: RADIUS.pill },
  row: { flexDirection: "row", gap: SPACING.sm },
  key: { flex: 1, minHeight: 48, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  tallKey: { minHeight: 64 },
});
