import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Dot } from '../../../components/Dot';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

type Props = { name: string; colour: string; onEdit: () => void; onClose: () => void };

/** A longer name is set smaller, so that it shows whole. */
const LONG_NAME = 32;

export const TaskHeading = memo(({ name, colour, onEdit, onClose }: Props): ReactElement => {
  useAnnouncement(`Details of ${name} are below the chart`);

  return (
    <View style={styles.heading}>
      <Dot colour={colour} />
      <Text
        role="heading"
        size={name.length > LONG_NAME ? 'small' : 'title'}
        weight="semibold"
        numberOfLines={3}
        maxFontSizeMultiplier={1.5}
        style={styles.name}
      >
        {name}
      </Text>
      <Button kind="plain" tone="accent" onPress={onEdit}>
        Edit
      </Button>
      <IconButton icon="close" label="Close details" onPress={onClose} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: 2, marginRight: -10 },
  name: { flex: 1, marginLeft: 8, marginVertical: 6 },
});
