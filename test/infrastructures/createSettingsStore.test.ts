import { createSettingsStore } from '../../src/infrastructures/createSettingsStore';

it.each([
  ['12h', '12h'],
  ['24h', '24h'],
  [null, 'device'],
  ['', 'device'],
  ['36h', 'device'],
])('reads a stored clock format of %j as %s', async (stored, clockFormat) => {
  const getItem = async (key) => (key === 'clockFormat' ? stored : null);

  expect(await createSettingsStore({ getItem }).load()).toEqual({ clockFormat });
});
