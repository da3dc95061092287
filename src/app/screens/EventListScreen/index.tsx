import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventHeading } from '../../../entities/plan';
import { orderEvents } from '../../../usecases/eventOrder';
import { Button } from '../../components/Button';
import { DeleteEventConfirmation } from '../../components/DeleteEventConfirmation';
import { Footer } from '../../components/Footer';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StepsDrawing } from '../../components/StepsDrawing';
import { Text } from '../../components/Text';
import { usePlanner, usePreferences } from '../../contexts/runtime';
import type { EventsScreenProps } from '../../navigation/routes';
import { GUTTER } from '../../styles/metrics';
import { EventRow } from './EventRow';

const PAST = 'Past';

export const EventListScreen = ({ navigation }: EventsScreenProps<'EventList'>): ReactElement => {
  const events = usePlanner((planner) => planner.events);
  const now = usePreferences((preferences) => preferences.resumedAt);
  const [deleting, setDeleting] = useState<EventHeading | null>(null);

  const rows = useMemo((): (EventHeading | typeof PAST)[] => {
    const { upcoming, past } = orderEvents(events, now);
    return past.length === 0 ? upcoming : [...upcoming, PAST, ...past];
  }, [events, now]);

  const createButton = (
    <Button icon="add" onPress={() => navigation.navigate('NewEvent')}>
      Create event
    </Button>
  );

  return (
    <Screen title="Events">
      {rows.length === 0 ? (
        <Notice
          picture={<StepsDrawing />}
          title="No events yet"
          message="Set the start, list the setup tasks, and see when each vendor must arrive."
        >
          {createButton}
        </Notice>
      ) : (
        <>
          <List
            data={rows}
            initialNumToRender={7}
            renderItem={({ item }) =>
              item === PAST ? (
                <Text role="heading" size="small" weight="semibold" tone="muted" style={styles.section}>
                  {PAST}
                </Text>
              ) : (
                <EventRow key={item.id} event={item} now={now} navigation={navigation} onDelete={setDeleting} />
              )
            }
          />
          <Footer>{createButton}</Footer>
        </>
      )}
      {deleting && <DeleteEventConfirmation event={deleting} onClose={() => setDeleting(null)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: { paddingHorizontal: GUTTER, paddingTop: 24, paddingBottom: 2 },
});
