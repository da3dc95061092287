import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { LIMITS } from '../../../entities/limits';
import { countCharacters, tidyNotes } from '../../../entities/typedText';
import type { EventDetails } from '../../../usecases/edits/eventEdits';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { FormTextField } from '../../components/FormTextField';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Problem } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWrite } from '../../hooks/useWrite';
import type { Write } from '../../stores/write';
import { GUTTER } from '../../styles/metrics';
import { eventFormSchema, type TypedEvent } from './eventFormSchema';
import { TargetStartField } from './TargetStartField';

type Props = {
  title: string;
  initial: EventDetails;
  focusName?: boolean;
  actions?: ReactNode;
  finished: RefObject<boolean>;
  onSave: (details: EventDetails) => Write;
  onSaved: () => void;
};

export const EventForm = ({ title, initial, focusName, actions, finished, onSave, onSaved }: Props): ReactElement => {
  const navigation = useNavigation();
  const { run, problem } = useWrite();
  const { control, formState, handleSubmit } = useForm<TypedEvent, unknown, EventDetails>({
    resolver: zodResolver(eventFormSchema),
    mode: 'all',
    defaultValues: {
      name: initial.name,
      targetStart: initial.targetStart,
      clashWindowMin: String(initial.clashWindowMin),
      notes: initial.notes ?? '',
    },
  });
  const notesLength = countCharacters(tidyNotes(useWatch({ control, name: 'notes' })));

  // iOS does not bring a field of several lines above the keyboard by itself.
  const scroller = useRef<ScrollView>(null);
  const notesInput = useRef<TextInput>(null);
  const keepNotesInView = () => notesInput.current?.isFocused() && scroller.current?.scrollToEnd();

  const close = () => {
    finished.current = true;
    onSaved();
  };
  const save = handleSubmit((details) => run(() => onSave(details), close));

  return (
    <Screen title={title} onBack={navigation.goBack} actions={actions}>
      <ScrollView
        ref={scroller}
        onLayout={keepNotesInView}
        onContentSizeChange={keepNotesInView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        <FormTextField control={control} name="name" label="Name" autoFocus={focusName} returnKeyType="done" />
        <TargetStartField control={control} />
        <FormTextField
          control={control}
          name="clashWindowMin"
          label="Clash window"
          hint="Vendors who arrive closer together than this are flagged. A window of 0 turns the flags off."
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          trailing={<Text tone="muted">min</Text>}
        />
        <View>
          <FormTextField
            control={control}
            name="notes"
            ref={notesInput}
            onFocus={keepNotesInView}
            label="Notes (optional)"
            multiline
            style={styles.notes}
          />
          <Text size="small" tone={notesLength > LIMITS.notes ? 'danger' : 'muted'} style={styles.counter}>
            {`${notesLength} / ${LIMITS.notes}`}
          </Text>
        </View>
      </ScrollView>
      <Footer>
        <Problem text={problem} />
        <Button disabled={!formState.isValid} onPress={save}>
          Save
        </Button>
      </Footer>
      <LeaveGuard changed={formState.isDirty} finished={finished} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: 22, paddingHorizontal: GUTTER, paddingVertical: 12 },
  notes: { minHeight: 88, maxHeight: 160, paddingTop: 12, paddingBottom: 8, textAlignVertical: 'top' },
  counter: { marginTop: 6, textAlign: 'right' },
});
