import CopyIcon from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRowStyle } from "./Card";
import { IconButton } from "./IconButton";
import { RevealButton } from "./RevealButton";
import { SecretText } from "./SecretText";
import { Text } from "./Text";
import { SPACING } from "./tokens";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

/** Of fixed length, so that it does not give away the secret's. */
const MASK = "••••••••••";
/** A longer value moves below the buttons, where it has the full width. */
const MAX_INLINE_LENGTH = 48;
const MAX_NARROW_INLINE_LENGTH = 16;

interface FieldRowProps {
  label: string;
  value: string;
  hint?: string;
  isSecret?: boolean;
  /** Truncates a value that is not secret. */
  maxLineCount?: number;
  onCopy?: () => void;
  /** Further plain icon buttons. */
  trailing?: ReactNode;
}

/** A read-only row of a Card: label over value, with reveal and copy buttons. */
export function FieldRow({
  label,
  value,
  hint,
  isSecret,
  maxLineCount,
  onCopy,
  trailing,
}: FieldRowProps): ReactNode {
  const { t } = useTranslation();
  const rowStyle = useRowStyle();
  const isNarrow = useIsNarrowLayout();
  const [isRevealed, setIsRevealed] = useState(false);
  const isMasked = isSecret && !isRevealed;
  const isBelowButtons =
    !isMasked && value.length > (isNarrow ? MAX_NARROW_INLINE_LENGTH : MAX_INLINE_LENGTH);
  const valueAndHint = (
    <>
      {!isSecret && <Text numberOfLines={maxLineCount}>{value}</Text>}
      {isSecret && isRevealed && <SecretText value={value} />}
      {isMasked && (
        <Text variant="mono" aria-label={t("ui.hiddenValue")} numberOfLines={1} ellipsizeMode="clip">
          {MASK}
        </Text>
      )}
      {hint ? <Text variant="label">{hint}</Text> : null}
    </>
  );
  return (
    <View style={[rowStyle, styles.field]}>
      <View style={styles.firstLine}>
        <View style={styles.body}>
          <Text variant="label">{label}</Text>
          {!isBelowButtons && valueAndHint}
        </View>
        <View style={styles.buttons}>
          {trailing}
          {isSecret && <RevealButton fieldLabel={label} isRevealed={isRevealed} onChange={setIsRevealed} />}
          {onCopy && (
            <IconButton
              variant="plain"
              icon={CopyIcon}
              label={t("ui.copyField", { field: label })}
              onPress={onCopy}
            />
          )}
        </View>
      </View>
      {isBelowButtons && valueAndHint}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "column", alignItems: "stretch", justifyContent: "center", gap: 2 },
  firstLine: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  body: { flex: 1, gap: 2 },
  buttons: { flexDirection: "row", marginRight: -SPACING.md, marginVertical: -SPACING.xs },
});
