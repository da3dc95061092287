import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { Plan } from '../../../entities/plan';
import { vendorNameRule } from '../../../entities/rules';
import { UNASSIGNED, VENDOR_COLOURS } from '../../../entities/vendorColours';
import { REFUSALS } from '../../../usecases/edits/edit';
import {
  countTasksOf,
  deleteVendor,
  isVendorNameTaken,
  saveVendor,
  type VendorDraft,
} from '../../../usecases/edits/vendorEdits';
import { counted } from '../../../usecases/phrases';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chooser } from '../../components/Chooser';
import { Confirmation } from '../../components/Confirmation';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { Problem } from '../../components/Problem';
import { Underline } from '../../components/Underline';
import { usePlanner } from '../../contexts/runtime';
import { useTheme } from '../../contexts/theme';
import { useHeld } from '../../hooks/useHeld';
import { useWrite } from '../../hooks/useWrite';
import { GUTTER, RADIUS } from '../../styles/metrics';

type Props = { plan: Plan; initial: VendorDraft; onChanged: (changed: boolean) => void; onClose: () => void };

const COLOUR_CHOICES = VENDOR_COLOURS.map(({ name, hex }) => ({ value: hex, label: name, colour: hex }));

/** Stands below the list, where it rides above the keyboard and within the thumb's reach. */
export const VendorEditor = ({ plan: latest, initial, onChanged, onClose }: Props): ReactElement => {
  const { id } = initial;
  const { soft } = useTheme();
  const change = usePlanner((planner) => planner.change);
  const { run, busy, problem } = useWrite();
  const [confirming, setConfirming] = useState(false);
  const plan = useHeld(latest, busy || confirming);

  const schema = z.object({
    name: vendorNameRule.refine(
      (name) => !isVendorNameTaken(plan.vendors, { id, name }),
      REFUSALS.vendorNameTaken.refusal,
    ),
    colour: z.string(),
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { name: initial.name, colour: initial.colour },
  });
  const { field: colour } = useController({ control, name: 'colour' });
  const { isValid, isDirty } = formState;
  useEffect(() => onChanged(isDirty), [onChanged, isDirty]);

  const save = handleSubmit((typed) => run(() => change(plan.event.id, saveVendor({ ...typed, id })), onClose));
  const taskCount = countTasksOf(plan, id);
  const remove = () => change(plan.event.id, deleteVendor(id!), { title: `Deleted ${initial.name}` });

  return (
    <View style={[styles.editor, { backgroundColor: soft }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.fields}
      >
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus={id === null}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => save()}
        />
        <Field label="Colour">
          <Underline>
            <Chooser label="Colour" choices={COLOUR_CHOICES} value={colour.value} onChange={colour.onChange} />
          </Underline>
        </Field>
      </ScrollView>
      <Problem text={problem} />
      <ButtonRow>
        {id !== null && (
          <Button
            kind="plain"
            tone="danger"
            onPress={() => (taskCount > 0 ? setConfirming(true) : run(remove, onClose))}
          >
            Delete
          </Button>
        )}
        <Button kind="plain" onPress={onClose}>
          Cancel
        </Button>
        <Button disabled={!isValid} onPress={save}>
          Save
        </Button>
      </ButtonRow>
      {confirming && (
        <Confirmation
          title={`Delete ${initial.name}?`}
          message={`Its ${counted(taskCount, 'task')} will become ${UNASSIGNED.name}.`}
          onConfirm={remove}
          onClose={() => setConfirming(false)}
          onDone={onClose}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  editor: {
    flexShrink: 1,
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: 10,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fields: { gap: 14 },
});
