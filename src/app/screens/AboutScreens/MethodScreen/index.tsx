import { useState, type ReactElement } from 'react';

import { useTimeLabels } from '../../../hooks/useTimeLabels';
import type { SettingsScreenProps } from '../../../navigation/routes';
import { Article } from '../Article';
import { Lead } from '../Lead';
import { Passage } from '../Passage';
import { scheduleExample } from './example';
import { ExampleChart } from './ExampleChart';

export const MethodScreen = ({ navigation }: SettingsScreenProps<'Method'>): ReactElement => {
  const [example] = useState(scheduleExample);
  const labels = useTimeLabels(example);
  const { eventStart, setupStart, tasks } = example.schedule;

  const timesOf = (id: string) => tasks.find(({ taskId }) => taskId === id)!;
  const startOf = (id: string) => labels.time(timesOf(id).ls);

  return (
    <Article title="How times are worked out" onBack={navigation.goBack}>
      <Lead
        title="Every time is a deadline"
        text="Backtime starts from the moment when everything must be ready, and works backward."
      />
      <ExampleChart scheduled={example} labels={labels} />
      <Passage
        icon="timeline"
        title="Latest starts"
        text={`A task must finish before any task that comes after it starts. For a gala at ${labels.time(eventStart)}, Centerpieces must start by ${startOf('Centerpieces')}, Linens before them by ${startOf('Linens')}, and Tables by ${startOf('Tables')}. The earliest of these is the setup start.`}
      />
      <Passage
        icon="error"
        title="Critical tasks"
        text="Tables, Linens and Centerpieces fill the whole setup, so any delay to them delays the event. Shorten one, and setup can start later."
      />
      <Passage
        icon="clock"
        title="Float"
        text={`Float is room to start earlier, never permission to be late. Lighting has no links, so it could start with the setup at ${labels.time(setupStart)}, and must start by ${startOf('Lighting')}. That is ${timesOf('Lighting').floatMin} minutes of float.`}
      />
      <Passage
        icon="truck"
        title="Arrivals and clashes"
        text={`A vendor must arrive by the start of their first task: Rentals by ${startOf('Tables')}, Florist by ${startOf('Centerpieces')} and AV by ${startOf('Lighting')}. Two vendors clash when the gap between their arrivals is shorter than the event's clash window.`}
      />
      <Passage
        icon="calendar"
        title="Time zones and clock changes"
        text="An event keeps the time zone it was created in, wherever the phone goes. Durations are real minutes, also on a night when the clocks change."
      />
    </Article>
  );
};
