import { GeistMono_500Medium } from "@expo-google-fonts/geist-mono/500Medium";
import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo, useSyncExternalStore } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AppContext, type AppDependencies } from "@/hooks/appContext";
import { IsContentHiddenContext, PrivacyCover } from "@/ui/PrivacyCover";
import { ThemeProvider } from "@/ui/theme";
import { ToastProvider } from "@/ui/toast";
import { ToastHost } from "@/ui/ToastHost";
import { FONTS, PAGE_COLORS } from "@/ui/tokens";

import { RenderErrorScreen } from "./RenderErrorScreen";

const FONT_ASSETS = {
  [FONTS.regular]: Geist_400Regular,
  [FONTS.semiBold]: Geist_600SemiBold,
  [FONTS.mono]: GeistMono_500Medium,
};

/** The context that both roots share. It renders nothing until the fonts, settings and session are read. */
export function AppProviders({
  services,
  stores,
  children,
}: AppDependencies & { children: ReactNode }): ReactNode {
  const dependencies = useMemo(() => ({ services, stores }), [services, stores]);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const status = useStore(stores.session, (state) => state.status);
  const { theme, textScale } = useStore(stores.settings);
  const visibility = useSyncExternalStore(
    services.appLifecycle.subscribe,
    services.appLifecycle.getVisibility,
  );
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = theme === "system" ? systemColorScheme : theme;

  if (status === "loading" || !(areFontsLoaded || fontError)) return null;
  return (
    <AppContext value={dependencies}>
      <I18nextProvider i18n={stores.locale.i18n}>
        <ThemeProvider colorScheme={colorScheme} textScale={textScale}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: PAGE_COLORS[colorScheme].page }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <IsContentHiddenContext value={visibility !== "active"}>
                  <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
                  {/* The key unmounts every screen, sheet and toast on lock. */}
                  <ToastProvider key={status}>
                    <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>
                    <ToastHost />
                  </ToastProvider>
                  <PrivacyCover />
                </IsContentHiddenContext>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
}
