import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/theme';

type Props = { onOpen: () => void; onDuplicate: () => void; onDelete: () => void; children: ReactNode };

const ACTION_WIDTH = 80;

export const SwipeRow = ({ onOpen, onDuplicate, onDelete, children }: Props): ReactElement => {
  const theme = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [stage, setStage] = useState<'shut' | 'dragged' | 'open'>('shut');
  const swiped = stage !== 'shut';

  const actions = [
    { name: 'duplicate', label: 'Duplicate', icon: 'copy', fill: 'soft', ink: 'text', run: onDuplicate },
    { name: 'delete', label: 'Delete', icon: 'delete', fill: 'danger', ink: 'onFill', run: onDelete },
  ] as const;

  const renderActions = () => (
    <View style={styles.actions}>
      {swiped &&
        actions.map(({ name, label, icon, fill, ink, run }) => (
          <Tappable
            key={name}
            style={[styles.action, { backgroundColor: theme[fill] }]}
            onPress={() => {
              swipeable.current?.close();
              run();
            }}
          >
            <Icon name={icon} tone={ink} />
            <Text size="tiny" weight="semibold" tone={ink} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Tappable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setStage('dragged')}
      onSwipeableWillOpen={() => setStage('open')}
      onSwipeableClose={() => setStage('shut')}
      childrenContainerStyle={{ backgroundColor: theme.ground }}
    >
      <Row
        testID="event-row"
        // Swipeable says nothing when the system takes a drag away, as Android's back gesture does.
        onTouchStart={() => stage === 'dragged' && setStage('shut')}
        onPress={() => !swiped && onOpen()}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => actions.find(({ name }) => name === nativeEvent.actionName)?.run()}
        style={styles.row}
      >
        {children}
      </Row>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: { gap: 16, paddingVertical: 15 },
  actions: { flexDirection: 'row', width: 2 * ACTION_WIDTH },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
