import { useCallback, useMemo, useState } from 'react';

import { exportText, type ExportChoices } from '../../../usecases/exportText';
import { Screen } from '../../components/Screen';
import { usePreferences } from '../../contexts/runtime';
import { withPlan } from '../../navigation/withPlan';
import { clockOf } from '../../stores/createPreferences';
import { Options } from './Options';
import { Preview } from './Preview';
import { SendBar } from './SendBar';

const FIRST_CHOICES: ExportChoices = { groupBy: 'vendor', includeNotes: false, vendorId: null };

export const ExportScreen = withPlan<'Export'>(({ navigation, scheduled: { plan, schedule } }) => {
  const clock = usePreferences(clockOf);
  const [choices, setChoices] = useState(FIRST_CHOICES);
  const [asOf, setAsOf] = useState(() => Date.now());

  const textAt = useCallback(
    (now: number) => exportText(plan, schedule, { ...choices, clock, now }),
    [plan, schedule, choices, clock],
  );
  const text = useMemo(() => textAt(asOf), [textAt, asOf]);

  const restamp = (): string => {
    const now = Date.now();
    setAsOf(now);
    return textAt(now);
  };

  return (
    <Screen title="Export" onBack={navigation.goBack}>
      <Preview text={text} header={<Options plan={plan} choices={choices} onChange={setChoices} />} />
      <SendBar shown={text} restamp={restamp} />
    </Screen>
  );
});
