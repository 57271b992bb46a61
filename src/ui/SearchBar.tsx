import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { getTextStyle } from "./Text";
import { VERBATIM_INPUT_PROPS } from "./textInputProps";
import { useTheme } from "./theme";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "./tokens";

interface SearchBarProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchBar({ label, value, onChangeText }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme, textScale } = useTheme();
  const { fontFamily, fontSize } = getTextStyle("body", textScale);
  return (
    <View style={[styles.bar, { backgroundColor: colors.card }]}>
      <Icon icon={SearchIcon} color="secondaryText" size={18} />
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={colorScheme}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { fontFamily, fontSize, color: colors.text }]}
      />
      {value !== "" && (
        <IconButton
          variant="plain"
          icon={XIcon}
          label={t("ui.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
