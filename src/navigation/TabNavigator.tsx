import PlayListIcon from "@hugeicons/core-free-icons/PlayListIcon";
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon";
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconSource } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { LibraryScreen } from "@/features/library/screens/LibraryScreen";
import { useIncomingPackages } from "@/features/receive/hooks/useIncomingPackages";
import { SettingsScreen } from "@/features/settings/screens/SettingsScreen";
import { useServices } from "@/store/hooks";
import { iconSizes, sizes, useTheme } from "@/theme";

import { saveLastTab } from "./lastTab";
import type { TabName, TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(label: string, icon: IconSource): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={iconSizes.xl} color={focused ? "primary" : "textMuted"} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text variant="micro" color={focused ? "primary" : "textMuted"}>
        {label}
      </Text>
    ),
  };
}

export function TabNavigator({ initialTab }: { initialTab: TabName }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device, preferences } = useServices();
  const insets = useSafeAreaInsets();
  useIncomingPackages();

  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      screenListeners={({ route }) => ({
        tabPress: () => device.playHaptic("selection"),
        focus: () => saveLastTab(preferences, route.name),
      })}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          height: sizes.tabBar + insets.bottom,
          backgroundColor: colors.tabBar,
          borderTopColor: colors.cardBorder,
        },
      }}
    >
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={createTabOptions(t("app.tabs.library"), PlayListIcon)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t("app.tabs.settings"), Settings01Icon)}
      />
    </Tab.Navigator>
  );
}
