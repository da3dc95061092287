import { useRef, useState, type ReactElement } from 'react';

import { DEFAULT_CLASH_WINDOW_MIN } from '../../../entities/limits';
import { changeEvent, copyName, duplicatePlan, newPlan } from '../../../usecases/edits/eventEdits';
import { defaultTargetStart } from '../../../usecases/time/targetStart';
import { DeleteEventConfirmation } from '../../components/DeleteEventConfirmation';
import { IconButton } from '../../components/IconButton';
import { usePlanner, usePreferences } from '../../contexts/runtime';
import { withPlan } from '../../navigation/withPlan';
import { AddEventForm } from './AddEventForm';
import { EventForm } from './EventForm';

export const NewEventScreen = (): ReactElement => {
  const timeZone = usePreferences((preferences) => preferences.timeZone);
  const targetStart = defaultTargetStart(Date.now(), timeZone);

  return (
    <AddEventForm
      title="New event"
      initial={{ name: '', targetStart, clashWindowMin: DEFAULT_CLASH_WINDOW_MIN, notes: null }}
      makePlan={newPlan}
    />
  );
};

export const DuplicateEventScreen = withPlan<'DuplicateEvent'>(({ scheduled: { plan } }) => (
  <AddEventForm
    title="Duplicate event"
    initial={{ ...plan.event, name: copyName(plan.event.name) }}
    makePlan={(details, stamp) => duplicatePlan(plan, details, stamp)}
  />
));

export const EditEventScreen = withPlan<'EditEvent'>(({ navigation, scheduled }) => {
  const { event } = scheduled.plan;
  const change = usePlanner((planner) => planner.change);
  const [deleting, setDeleting] = useState(false);
  const finished = useRef(false);

  const leaveDeletedEvent = () => {
    finished.current = true;
    navigation.popToTop();
  };

  return (
    <>
      <EventForm
        title="Edit event"
        initial={event}
        finished={finished}
        onSave={(details) => change(event.id, changeEvent(details))}
        onSaved={() => navigation.popTo('EventDetail', { eventId: event.id })}
        actions={
          <>
            <IconButton
              icon="copy"
              label="Duplicate event"
              onPress={() => navigation.replace('DuplicateEvent', { eventId: event.id })}
            />
            <IconButton icon="delete" tone="danger" label="Delete event" onPress={() => setDeleting(true)} />
          </>
        }
      />
      {deleting && (
        <DeleteEventConfirmation event={event} onClose={() => setDeleting(false)} onDone={leaveDeletedEvent} />
      )}
    </>
  );
});
