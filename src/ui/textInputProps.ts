import type { TextInputProps } from "react-native";

/** Stops the keyboard from correcting, capitalising or learning the text, and the system from filling or saving it. */
export const VERBATIM_INPUT_PROPS: TextInputProps = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  importantForAutofill: "no",
  spellCheck: false,
  textContentType: "none",
};
