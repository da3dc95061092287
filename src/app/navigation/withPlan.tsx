import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, type ComponentType } from 'react';

import { Failure } from '../components/Failure';
import { Screen } from '../components/Screen';
import { usePlan } from '../hooks/usePlan';
import type { EventsScreenProps, PlanRoutes, PlanScreenProps } from './routes';

/** Gives a screen the plan that its route names. */
export const withPlan = <Name extends keyof PlanRoutes>(
  Content: ComponentType<PlanScreenProps<Name>>,
): ComponentType<EventsScreenProps<Name>> => {
  const PlanScreen = ({ navigation, route }: EventsScreenProps<Name>) => {
    const { eventId } = route.params as PlanRoutes[Name];
    const { scheduled: latest, failed, retry } = usePlan(eventId);

    // A covered screen catches up after the one in front has painted.
    const deferred = useDeferredValue(latest);
    const scheduled = useIsFocused() ? latest : deferred;
    const content = useMemo(
      () => scheduled && <Content navigation={navigation} route={route} scheduled={scheduled} />,
      [navigation, route, scheduled],
    );

    return (
      content ?? (
        <Screen title="Event" onBack={navigation.goBack}>
          {failed && <Failure title="Couldn't open this event" message="Nothing has been changed." onRetry={retry} />}
        </Screen>
      )
    );
  };
  return PlanScreen;
};
