import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeantPress } from '../contexts/taps';
import { useTheme } from '../contexts/theme';
import { useWrite } from '../hooks/useWrite';
import type { Write } from '../stores/write';
import { GUTTER, RADIUS } from '../styles/metrics';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { Problem } from './Problem';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  confirmText?: string;
  cancelText?: string;
  /** If it fails, the dialog stays and says so. */
  onConfirm: () => Write;
  onClose: () => void;
  /** Runs once `onConfirm` has succeeded. */
  onDone?: () => void;
  children?: ReactNode;
};

/** Asks before something is lost. It is open for as long as it is mounted. */
export const Confirmation = ({
  title,
  message,
  confirmText = 'Delete',
  cancelText = 'Cancel',
  onConfirm,
  onClose,
  onDone,
  children,
}: Props): ReactElement => {
  const { clear, line } = useTheme();
  const { run, busy, problem } = useWrite();
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = (useSafeAreaFrame().height - top - bottom) * 0.86;

  const confirm = () =>
    run(onConfirm, () => {
      onClose();
      onDone?.();
    });
  const cancel = () => !busy && onClose();

  return (
    <Overlay title={title}>
      <Dialog
        visible
        onDismiss={useMeantPress(cancel)}
        style={[styles.dialog, { maxHeight, shadowColor: clear, borderColor: line }]}
      >
        <View role="alertdialog" aria-label={title} style={styles.body}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" size="title" weight="semibold">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
            {children}
            <Problem text={problem} />
            <View style={styles.buttons}>
              <ButtonRow>
                <Button kind="soft" onPress={cancel}>
                  {cancelText}
                </Button>
                <Button kind="danger" onPress={confirm}>
                  {confirmText}
                </Button>
              </ButtonRow>
            </View>
          </ScrollView>
        </View>
      </Dialog>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.sheet, borderWidth: 1 },
  body: { flexShrink: 1, marginTop: 0 },
  content: { gap: 8, padding: GUTTER },
  buttons: { marginTop: 8 },
});
