import Ionicons from '@expo/vector-icons/Ionicons';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JournalScreen } from '@/screens/journal/JournalScreen';
import { ProductsScreen } from '@/screens/products/ProductsScreen';
import { RoutineScreen } from '@/screens/routine/RoutineScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { useRoutineSelectionStore } from '@/store/appContext';
import { TAB_BAR_HEIGHT } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/textStyles';
import { THEMES, useTheme } from '@/theme/theme';

import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS = {
  Routine: 'sparkles',
  Products: 'flask',
  Journal: 'book',
  Settings: 'settings',
} as const;

export function TabNavigator(): ReactElement {
  const isEvening = useRoutineSelectionStore((state) => state.slot === 'pm');
  // The tab bar changes colour in a background render, after the AM/PM toggle has responded.
  return <Tabs isEvening={useDeferredValue(isEvening)} />;
}

const Tabs = memo(function Tabs({ isEvening }: { isEvening: boolean }): ReactElement {
  const systemTheme = useTheme();
  const insets = useSafeAreaInsets();

  function getTabOptions(tabName: keyof TabParams): BottomTabNavigationOptions {
    const { colors } = tabName === 'Routine' && isEvening ? THEMES.dark : systemTheme;
    const icon = TAB_ICONS[tabName];
    return {
      headerShown: false,
      tabBarActiveTintColor: colors.accent,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: { ...TEXT_STYLES.tag, fontWeight: 'normal' },
      tabBarStyle: {
        height: TAB_BAR_HEIGHT + insets.bottom,
        paddingTop: 2,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
        elevation: 0,
      },
      tabBarIcon: ({ focused, color }) => (
        <Ionicons aria-hidden name={focused ? icon : `${icon}-outline`} size={24} color={color} />
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Routine" component={RoutineScreen} />
      <Tab.Screen name="Products" component={ProductsScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
});
