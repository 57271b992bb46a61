import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import RepeatIcon from "lucide-react-native/icons/repeat";
import SettingsIcon from "lucide-react-native/icons/settings";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useStores } from "@/hooks/appContext";
import type { TabRoutes } from "@/routes";
import { TabBar } from "@/ui/TabBar";
import { HIDDEN_TAB_BAR_STYLE } from "@/ui/useHiddenTabBar";

import { VaultTab } from "./entryScreens";
import { SecurityTab } from "./securityScreens";
import { SettingsTab } from "./settingsScreens";
import { SubscriptionsTab } from "./subscriptionScreens";

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: "Vault", component: VaultTab, icon: KeyRoundIcon, labelKey: "common.tabs.vault" },
  {
    name: "Subscriptions",
    component: SubscriptionsTab,
    icon: RepeatIcon,
    labelKey: "common.tabs.subscriptions",
  },
  { name: "Security", component: SecurityTab, icon: ShieldCheckIcon, labelKey: "common.tabs.security" },
  { name: "Settings", component: SettingsTab, icon: SettingsIcon, labelKey: "common.tabs.settings" },
] as const;

function NavigatorTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const focusedOptions = descriptors[state.routes[state.index]?.key ?? ""]?.options;
  if (focusedOptions?.tabBarStyle === HIDDEN_TAB_BAR_STYLE) return null;

  const tabs = TABS.map(({ name, icon, labelKey }, tabIndex) => ({
    icon,
    label: t(labelKey),
    isSelected: tabIndex === state.index,
    onPress() {
      // A list scrolls to its top when the event is for the tab that is already selected.
      navigation.emit({ type: "tabPress", target: state.routes[tabIndex]?.key, canPreventDefault: true });
      navigation.navigate(name);
    },
  }));
  return <TabBar tabs={tabs} />;
}

export function TabNavigator(): ReactNode {
  const { routeRequests } = useStores();
  return (
    <Tabs.Navigator
      initialRouteName={routeRequests.getState().lastTab}
      screenListeners={({ route }) => ({ focus: () => routeRequests.setLastTab(route.name) })}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <NavigatorTabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
