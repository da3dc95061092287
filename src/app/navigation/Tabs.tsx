import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { Coverable } from '../components/Overlay/Coverable';
import { useTheme } from '../contexts/theme';
import { toNavigationTheme } from '../styles/libraryThemes';
import { TYPE_SIZES } from '../styles/type';
import { EventsStack } from './EventsStack';
import { SettingsStack } from './SettingsStack';

const Tab = createBottomTabNavigator<{ Events: undefined; Settings: undefined }>();

const TAB_BAR_HEIGHT = 58;

const tabOptions = (label: string, icon: IconName): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
});

export const Tabs = (): ReactElement => {
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Coverable>
      <NavigationContainer theme={useMemo(() => toNavigationTheme(theme), [theme])} documentTitle={{ enabled: false }}>
        <Tab.Navigator
          screenOptions={{
            headerShown: false,
            tabBarHideOnKeyboard: true,
            tabBarAllowFontScaling: false,
            tabBarInactiveTintColor: theme.muted,
            tabBarLabelPosition: 'below-icon',
            tabBarLabelStyle: styles.label,
            tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
          }}
        >
          <Tab.Screen name="Events" component={EventsStack} options={tabOptions('Events', 'events')} />
          <Tab.Screen name="Settings" component={SettingsStack} options={tabOptions('Settings', 'settings')} />
        </Tab.Navigator>
      </NavigationContainer>
    </Coverable>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, elevation: 0 },
  label: TYPE_SIZES.tiny,
});
