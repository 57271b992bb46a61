import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

interface PinError {
  errorMessage: string | null;
  /** Also vibrates, and announces `message` to screen readers. */
  showError: (message: string) => void;
  clearError: () => void;
}

export function usePinError(): PinError {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  return {
    errorMessage,
    showError(message) {
      setErrorMessage(message);
      void notificationAsync(NotificationFeedbackType.Error);
      AccessibilityInfo.announceForAccessibility(message);
    },
    clearError: () => setErrorMessage(null),
  };
}
