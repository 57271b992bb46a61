import EyeIcon from "lucide-react-native/icons/eye";
import EyeOffIcon from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";

interface RevealButtonProps {
  fieldLabel: string;
  isRevealed: boolean;
  onChange: (isRevealed: boolean) => void;
}

export function RevealButton({ fieldLabel, isRevealed, onChange }: RevealButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="plain"
      icon={isRevealed ? EyeOffIcon : EyeIcon}
      label={t(isRevealed ? "ui.hideField" : "ui.showField", { field: fieldLabel })}
      onPress={() => onChange(!isRevealed)}
    />
  );
}
