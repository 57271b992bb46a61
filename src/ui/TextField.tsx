import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useRowStyle } from "./Card";
import { RevealButton } from "./RevealButton";
import { getTextStyle, Text } from "./Text";
import { VERBATIM_INPUT_PROPS } from "./textInputProps";
import { useTheme } from "./theme";
import { SPACING, TOUCH_TARGET_SIZE } from "./tokens";

/** The input extends this far under its label, which keeps a full touch target in a compact row. */
const INPUT_OVERLAP = 9;

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  errorMessage?: string;
  hint?: string;
  /** No autocorrect, capitalisation or system autofill. */
  isVerbatim?: boolean;
  /** Verbatim, monospaced and masked, with a reveal button. */
  isSecret?: boolean;
  /** Plain icon buttons at the right edge. */
  trailing?: ReactNode;
  /** Shown below the input, such as a strength meter. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A row of a Card: label over input, with its error below. */
export function TextField({
  label,
  errorMessage,
  hint,
  isVerbatim,
  isSecret,
  trailing,
  children,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme, textScale } = useTheme();
  const rowStyle = useRowStyle();
  const [isRevealed, setIsRevealed] = useState(false);
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle(isSecret ? "mono" : "body", textScale);
  return (
    <View style={[rowStyle, styles.field]}>
      <View style={styles.inputRow}>
        <View style={styles.fill}>
          <Text aria-hidden variant="label" color={errorMessage ? "danger" : undefined}>
            {label}
          </Text>
          <TextInput
            aria-label={label}
            importantForAutofill="no"
            {...((isVerbatim || isSecret) && VERBATIM_INPUT_PROPS)}
            secureTextEntry={isSecret && !isRevealed}
            // Android keyboards learn any text outside a password field, even with autocorrect off.
            keyboardType={isSecret && isRevealed ? "visible-password" : undefined}
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.secondaryText}
            style={[
              styles.input,
              inputProps.multiline && styles.multiline,
              { fontFamily, fontSize, color: colors.text },
            ]}
            {...inputProps}
          />
        </View>
        <View style={styles.buttons}>
          {isSecret && <RevealButton fieldLabel={label} isRevealed={isRevealed} onChange={setIsRevealed} />}
          {trailing}
        </View>
      </View>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "column", alignItems: "stretch", gap: SPACING.xs },
  inputRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -INPUT_OVERLAP,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 88, marginVertical: 2, textAlignVertical: "top" },
  buttons: { flexDirection: "row", marginRight: -SPACING.md },
});
