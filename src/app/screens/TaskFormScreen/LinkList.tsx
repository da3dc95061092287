import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { ScheduledPlan } from '../../../entities/schedule';
import { createLinkSearch } from '../../../usecases/linkOptions';
import { loopingPredecessors, loopingSuccessors } from '../../../usecases/loops';
import { dotted } from '../../../usecases/phrases';
import { taskEntries, type TaskEntry } from '../../../usecases/runSheet';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { TextBox } from '../../components/TextBox';
import { GUTTER } from '../../styles/metrics';
import { LinkOption } from './LinkOption';
import type { TaskControl } from './taskFormSchema';
import { useSearchScroll } from './useSearchScroll';

type Side = 'after' | 'before';

type Props = {
  control: TaskControl;
  scheduled: ScheduledPlan;
  taskId: string | null;
  opensOn: Side;
  /** Counts the tasks saved without leaving the form. The list starts afresh for each. */
  round: number;
  /** The form's other fields, which scroll with the list. */
  children: ReactNode;
};

export const LinkList = ({ control, scheduled, taskId, opensOn, round, children }: Props): ReactElement => {
  const scroll = useSearchScroll<TaskEntry>(round);
  const ticks = {
    after: useController({ control, name: 'predecessorIds' }).field,
    before: useController({ control, name: 'successorIds' }).field,
  };

  // `first` holds the ticks as they were when the list was last asked for, so rows stay put while being ticked.
  const ask = (side: Side, query: string) => ({ round, side, query, first: ticks[side].value });
  const [asked, setAsked] = useState(() => ask(opensOn, ''));
  if (asked.round !== round) setAsked({ ...ask('after', ''), first: [] });

  const { side, query, first } = asked;
  const others = useMemo(() => taskEntries(scheduled).filter(({ task }) => task.id !== taskId), [scheduled, taskId]);
  const search = useMemo(() => createLinkSearch(others), [others]);
  const options = useMemo(() => search(query, first), [search, query, first]);

  const { value: tickedIds, onChange } = ticks[side];
  const oppositeIds = ticks[side === 'after' ? 'before' : 'after'].value;
  const looping = useMemo(
    () =>
      side === 'after'
        ? loopingPredecessors(scheduled.plan, { id: taskId, successorIds: oppositeIds })
        : loopingSuccessors(scheduled.plan, { id: taskId, predecessorIds: oppositeIds }),
    [scheduled, taskId, side, oppositeIds],
  );

  const sideOption = (value: Side) => {
    const count = ticks[value].value.length;
    return { value, label: dotted(`Comes ${value}`, count > 0 && String(count)) };
  };

  const header = (
    <View style={styles.fields}>
      {children}
      {others.length > 0 && (
        <View testID="link-sides" onLayout={scroll.onSearchLayout}>
          <Segments
            options={[sideOption('after'), sideOption('before')]}
            value={side}
            onChange={(next) => setAsked(ask(next, ''))}
          />
          <TextBox
            label="Search tasks"
            placeholder="Search tasks"
            returnKeyType="search"
            autoCorrect={false}
            selectTextOnFocus
            value={query}
            onFocus={scroll.onSearchFocus}
            onChangeText={(next) => setAsked(ask(side, next))}
            leading={<Icon name="search" tone="muted" />}
            trailing={
              query !== '' && (
                <IconButton icon="close" size={18} label="Clear search" onPress={() => setAsked(ask(side, ''))} />
              )
            }
          />
        </View>
      )}
    </View>
  );

  const toggle = useLatestCallback((id: string) =>
    onChange(tickedIds.includes(id) ? tickedIds.filter((other) => other !== id) : [...tickedIds, id]),
  );

  const renderOption = ({ item }: { item: TaskEntry }) => (
    <LinkOption
      entry={item}
      ticked={tickedIds.includes(item.task.id)}
      loops={looping.has(item.task.id)}
      onToggle={toggle}
    />
  );

  return (
    <List
      {...scroll.listProps}
      data={options}
      renderItem={renderOption}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text size="small" tone="muted" style={styles.empty}>
          {others.length === 0 ? 'Links appear here once there is another task.' : 'No task matches this search.'}
        </Text>
      }
    />
  );
};

const styles = StyleSheet.create({
  fields: { gap: 14, paddingHorizontal: GUTTER, paddingTop: 8 },
  empty: { paddingHorizontal: GUTTER, paddingVertical: 16 },
});
