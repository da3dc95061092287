import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';

import type { Plan } from '../../../entities/plan';
import type { Stamp } from '../../../usecases/edits/edit';
import type { EventDetails } from '../../../usecases/edits/eventEdits';
import { usePlanner } from '../../contexts/runtime';
import type { EventsScreenProps } from '../../navigation/routes';
import { EventForm } from './EventForm';

type Props = { title: string; initial: EventDetails; makePlan: (details: EventDetails, stamp: Stamp) => Plan };

/** Saves a new event and opens it, with the Events list one step back. */
export const AddEventForm = ({ makePlan, ...form }: Props): ReactElement => {
  const navigation = useNavigation<EventsScreenProps<'NewEvent'>['navigation']>();
  const addPlan = usePlanner((planner) => planner.addPlan);
  const stamp = usePlanner((planner) => planner.stamp);
  const finished = useRef(false);
  const addedId = useRef('');

  const save = (details: EventDetails) => {
    const plan = makePlan(details, stamp());
    addedId.current = plan.event.id;
    return addPlan(plan);
  };

  const openAdded = () =>
    navigation.reset({
      index: 1,
      routes: [
        { name: 'EventList', key: navigation.getState().routes[0]?.key },
        { name: 'EventDetail', params: { eventId: addedId.current } },
      ],
    });

  return <EventForm {...form} focusName finished={finished} onSave={save} onSaved={openAdded} />;
};
