import { memo, type ReactElement } from 'react';

import type { EventHeading } from '../../../entities/plan';
import type { EventsScreenProps } from '../../navigation/routes';
import { EventGlance } from './EventGlance';
import { SwipeRow } from './SwipeRow';

type Props = {
  event: EventHeading;
  now: number;
  navigation: EventsScreenProps<'EventList'>['navigation'];
  onDelete: (event: EventHeading) => void;
};

export const EventRow = memo(({ event, now, navigation, onDelete }: Props): ReactElement => (
  <SwipeRow
    onOpen={() => navigation.navigate('EventDetail', { eventId: event.id })}
    onDuplicate={() => navigation.navigate('DuplicateEvent', { eventId: event.id })}
    onDelete={() => onDelete(event)}
  >
    <EventGlance event={event} now={now} />
  </SwipeRow>
));
