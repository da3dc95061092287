import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { usePlanner } from '../contexts/runtime';
import { EventDetailScreen } from '../screens/EventDetailScreen';
import { DuplicateEventScreen, EditEventScreen, NewEventScreen } from '../screens/EventFormScreen';
import { EventListScreen } from '../screens/EventListScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { TaskFormScreen } from '../screens/TaskFormScreen';
import { TimelineScreen } from '../screens/TimelineScreen';
import { VendorsScreen } from '../screens/VendorsScreen';
import type { EventsRoutes } from './routes';

const Stack = createNativeStackNavigator<EventsRoutes>();

export const EventsStack = (): ReactElement => {
  const wipeCount = usePlanner((planner) => planner.wipeCount);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="EventList" component={EventListScreen} />
      {/* Deleting all data changes the key, which closes these screens. */}
      <Stack.Group navigationKey={String(wipeCount)}>
        <Stack.Screen name="NewEvent" component={NewEventScreen} />
        <Stack.Screen name="EditEvent" component={EditEventScreen} />
        <Stack.Screen name="DuplicateEvent" component={DuplicateEventScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="TaskForm" component={TaskFormScreen} />
        <Stack.Screen name="Vendors" component={VendorsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        {/* From iOS 26 a swipe anywhere goes back, which would take the chart's own. */}
        <Stack.Screen name="Timeline" component={TimelineScreen} options={{ fullScreenGestureEnabled: false }} />
      </Stack.Group>
    </Stack.Navigator>
  );
};
