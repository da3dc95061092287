import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScheduledPlan } from '../../../entities/schedule';
import { dotted } from '../../../usecases/phrases';
import { usePlanner } from '../../contexts/runtime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHeld } from '../../hooks/useHeld';
import { useLastChange, type ToldChange } from '../../hooks/useLastChange';
import { useWrite } from '../../hooks/useWrite';
import { unbroken } from '../../styles/unbroken';
import { Button } from '../Button';
import { ChangeWarnings } from '../ChangeWarnings';
import { IconButton } from '../IconButton';
import { Inverted } from '../Inverted';
import { Problem } from '../Problem';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { ChangeSheet } from './ChangeSheet';

type Props = { scheduled: ScheduledPlan };

/** The most letters that fit one line of a narrow phone at the full size. */
const SHORT_HEADLINE = 20;

const spokenChange = ({ title, setup, tally, clashWarning, pastWarning }: ToldChange): string =>
  [title, setup, tally, clashWarning, pastWarning].filter(Boolean).join('. ');

/** Says what the last change did, lists the vendors to tell, and takes the change back. */
export const ChangeBar = ({ scheduled }: Props): ReactElement | null => {
  const undo = usePlanner((planner) => planner.undo);
  const dismiss = usePlanner((planner) => planner.dismissChange);
  const { run, busy, problem } = useWrite();
  // The times go back at once, but the bar leaves only when that is stored.
  const change = useHeld(useLastChange(scheduled), busy);
  const [undoTriedOn, setUndoTriedOn] = useState<ScheduledPlan | null>(null);
  const [listedFor, setListedFor] = useState<ScheduledPlan | null>(null);
  useAnnouncement(useIsFocused() && change ? spokenChange(change) : null);
  if (!change) return null;

  const [headline = '', ...details] = [change.title, change.setup, change.tally].filter(Boolean);
  const hasList = change.arrivals.length + change.newClashes.length > 0;
  const words = (
    <View>
      <Text
        size={headline.length > SHORT_HEADLINE ? 'small' : 'body'}
        weight="semibold"
        numberOfLines={change.title ? 2 : undefined}
      >
        {unbroken(headline)}
      </Text>
      {details.length > 0 && <Text size="small">{unbroken(dotted(...details))}</Text>}
      <ChangeWarnings change={change} />
    </View>
  );

  const tryUndo = () => {
    setUndoTriedOn(scheduled);
    run(undo);
  };

  return (
    <>
      <Problem text={undoTriedOn === scheduled ? problem : null} />
      <Inverted testID="change-bar" style={styles.bar}>
        {hasList ? (
          <Tappable
            accessibilityHint="Lists the vendors to tell"
            onPress={() => setListedFor(scheduled)}
            style={styles.words}
          >
            {words}
          </Tappable>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
        <Button kind="plain" tone="accent" onPress={tryUndo}>
          Undo
        </Button>
        <IconButton icon="close" label="Dismiss" size={20} onPress={dismiss} />
      </Inverted>
      {listedFor === scheduled && <ChangeSheet change={change} onClose={() => setListedFor(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, justifyContent: 'center', paddingLeft: 14, paddingVertical: 8 },
});
