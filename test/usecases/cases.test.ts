import { CASES } from '../cases';
import { describeInEachDeviceZone } from '../support/deviceZone';

describeInEachDeviceZone(() => {
  it.each(CASES)('$name: $checks', ({ name, tasks, expect: expected }) => {
    const { NOW, scheduledOf } = require('../support/plans');
    const { countClashes } = require('../../src/usecases/computeArrivals');
    const { taskEntries, tasksByStart, vendorsByArrival } = require('../../src/usecases/runSheet');
    const { createTimeLabels } = require('../../src/usecases/time/timeLabels');

    const scheduled = scheduledOf(name);
    const { plan, schedule } = scheduled;
    const labels = createTimeLabels(scheduled, '24h', NOW);
    const arrivals = vendorsByArrival(scheduled);

    expect(schedule.setupStart).toBe(Date.parse(expected.setupStart));
    expect(schedule.eventStart - schedule.setupStart).toBe(expected.spanMin * 60_000);

    expect(taskEntries(scheduled).map(({ task, times }) => ({ name: task.name, ...times }))).toMatchObject(
      expected.tasks.map((task, index) => ({
        ...task,
        ls: Date.parse(task.ls),
        lf: Date.parse(task.ls) + tasks[index].durationMin * 60_000,
        critical: task.floatMin === 0,
      })),
    );
    expect(tasksByStart(scheduled).map(({ task }) => task.name)).toEqual(
      [...expected.tasks].sort((a, b) => Date.parse(a.ls) - Date.parse(b.ls)).map((task) => task.name),
    );

    expect(
      arrivals.map(({ vendor, arrival }) => ({ vendor: vendor.name, at: arrival, shown: labels.time(arrival) })),
    ).toEqual(expected.arrivals.map((arrival) => ({ ...arrival, at: Date.parse(arrival.at) })));

    const clashes = arrivals.flatMap(({ vendor, clashWith }) =>
      clashWith.map((otherId) => [vendor.name, plan.vendors.find(({ id }) => id === otherId).name]),
    );
    expect(clashes.sort()).toEqual(expected.clashes.flatMap((pair) => [pair, [...pair].reverse()]).sort());
    expect(countClashes(schedule)).toBe(expected.clashes.length);
  });
});
