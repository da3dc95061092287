import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { ChartRoom } from '../../../src/app/screens/TimelineScreen/ChartRoom';
import { planOf } from '../../support/plans';
import { pass, press, renderApp } from '../../support/renderApp';

test('a typed duration counts when the keyboard is hidden with the field still focused', async () => {
  const plan = planOf('Gala');
  const { store } = await renderApp([plan]);
  await press(/^Gala/);
  await press('Timeline');
  // Jest lays nothing out.
  const { onWidth, onTextScale } = screen.UNSAFE_getByType(ChartRoom).props;
  act(() => {
    onWidth(390);
    onTextScale(1);
  });
  await press(/^Tables, Rentals, 60 min/);

  fireEvent.changeText(screen.getByLabelText('Duration in minutes'), '90');
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  await pass(500);
  expect(screen.getByRole('button', { name: /^Tables, Rentals, 90 min, start by 15:15/ })).toBeExpanded();
  expect((await store.loadPlan(plan.event.id)).tasks[0].durationMin).toBe(90);
});
