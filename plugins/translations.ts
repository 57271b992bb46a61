import { type Language, LANGUAGES } from "../src/domain/settings";
import { loadLanguage } from "../src/i18n/loadLanguage";

/** The messages that native code shows. */
interface NativeMessages {
  common: object;
  lock: object;
  autofill: { native: { suggestion: string; cameraPermission: string; faceIdPermission: string } };
}

export function readMessages(language: Language): NativeMessages {
  return loadLanguage(language) as NativeMessages;
}

export function listTranslations(): { language: Language; messages: NativeMessages }[] {
  return LANGUAGES.map((language) => ({ language, messages: readMessages(language) }));
}
