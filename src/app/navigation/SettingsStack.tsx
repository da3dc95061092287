import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { LicenceListScreen } from '../screens/AboutScreens/LicenceScreens/LicenceListScreen';
import { LicenceScreen } from '../screens/AboutScreens/LicenceScreens/LicenceScreen';
import { MethodScreen } from '../screens/AboutScreens/MethodScreen';
import { PrivacyScreen } from '../screens/AboutScreens/PrivacyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { SettingsRoutes } from './routes';

const Stack = createNativeStackNavigator<SettingsRoutes>();

export const SettingsStack = (): ReactElement => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="SettingsHome" component={SettingsScreen} />
    <Stack.Screen name="Method" component={MethodScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="LicenceList" component={LicenceListScreen} />
    <Stack.Screen name="Licence" component={LicenceScreen} />
  </Stack.Navigator>
);
