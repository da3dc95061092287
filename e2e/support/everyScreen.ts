import { WEDDING } from './outlines';

/** Walks through every screen, sheet and dialog, empty and full, and calls `inspect` with the name of each. */
export const visitEveryScreen = async (app, inspect) => {
  const tapThenInspect = async (...names) => {
    for (const name of names) await app.tap(name);
    await inspect(names.join(' > '));
  };

  await inspect('No events');
  await tapThenInspect('Create event');
  await app.field('Name').fill('Awards night');
  await app.tap('Save');
  await app.heading('Add your first task').waitFor();
  await inspect('No tasks');
  await tapThenInspect('Manage vendors');

  await app.seed(WEDDING);
  await app.text('2 clashes').waitFor();
  await inspect('Events');
  await app.open(WEDDING.name);
  await app.editTask('Rig string lights');
  await tapThenInspect('+15 minutes');
  await tapThenInspect('Delete task');
  await app.tap('Cancel');
  await tapThenInspect('Save', /^Setup .* moved/);
  await tapThenInspect('Done');
  await tapThenInspect('Dismiss', 'Vendors, 2 clashes');
  await tapThenInspect('Summary');
  await app.tap('Manage vendors');
  await app.row('vendor-row', 'Band').click();
  await inspect('Vendor editor');

  await tapThenInspect('Back', 'Timeline');
  await app.all('timeline-row').first().click();
  await tapThenInspect('+5 minutes');
  await tapThenInspect('Back', 'Export');

  await tapThenInspect('Settings');
  await tapThenInspect('How times are worked out');
  await tapThenInspect('Back', 'Privacy');
  await tapThenInspect('Back', 'Licences');
  await tapThenInspect('Back', 'Delete all data');
};
