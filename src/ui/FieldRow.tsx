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

/** Of fixed length, so that it does not give away the secret's. */
const MASK = "••••••••••";

interface FieldRowProps {
  label: string;
  value: string;
  hint?: string;
  isSecret?: boolean;
  onCopy?: () => void;
  /** Further plain icon buttons. */
  trailing?: ReactNode;
}

/** A read-only row of a Card: label over value, with reveal and copy buttons. */
export function FieldRow({ label, value, hint, isSecret, onCopy, trailing }: FieldRowProps): ReactNode {
  const { t } = useTranslation();
  const rowStyle = useRowStyle();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={rowStyle}>
      <View style={styles.body}>
        <Text variant="label">{label}</Text>
        {!isSecret && <Text>{value}</Text>}
        {isSecret && isRevealed && <SecretText value={value} />}
        {isSecret && !isRevealed && (
          <Text variant="mono" aria-label={t("ui.hiddenValue")} numberOfLines={1} ellipsizeMode="clip">
            {MASK}
          </Text>
        )}
        {hint ? <Text variant="label">{hint}</Text> : null}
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
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 2 },
  buttons: { flexDirection: "row", marginRight: -SPACING.md },
});
