import fc from 'fast-check';

import { xOf } from '../../../src/usecases/timeline/frame';
import { focusOn } from '../../../src/usecases/timeline/rows';
import { BAR, barSpan, linkTrunks } from '../../../src/usecases/timeline/shapes';
import {
  BLEED,
  TILE,
  bandsNear,
  columnStart,
  columnsNear,
  numbersIn,
  tileShapes,
} from '../../../src/usecases/timeline/tiles';
import { task } from '../../support/plans';
import { anyChart, chartOf } from './charts';

const allTiles = ({ frame, rows }, trunks = []) =>
  numbersIn(bandsNear(frame, rows.length, { from: 0, to: Infinity }, 0)).flatMap((band) =>
    numbersIn(columnsNear(frame, 0, Infinity)).flatMap((column) => tileShapes(frame, rows, trunks, column, band) ?? []),
  );

const shownLength = (spans, limit) =>
  spans.filter(Boolean).reduce((sum, { from, to }) => sum + Math.max(Math.min(to, limit) - Math.max(from, 0), 0), 0);

test('a 1-minute bar can be seen, and still ends on time', () => {
  const { frame, rows } = chartOf({ tasks: [task('Unlock', null, 1)] }, 120);
  expect(barSpan(frame, rows[0].times)).toEqual({ from: -BAR.minWidth, to: 0 });
});

test('the tiles together show every bar and whisker once, and none holds a long shape', () => {
  fc.assert(
    fc.property(anyChart, (chart) => {
      const pieces = allTiles(chart).flatMap(({ bars }) => bars);
      for (const { times } of chart.rows) {
        const { from, to } = barSpan(chart.frame, times);
        const own = pieces.filter(({ taskId }) => taskId === times.taskId);
        const bodies = own.map(({ body }) => body);
        const floats = own.map(({ float }) => float);
        expect(shownLength(bodies, TILE.width)).toBeCloseTo(to - from);
        expect(shownLength(floats, TILE.width)).toBeCloseTo(Math.max(from - xOf(chart.frame, times.es), 0));
      }
      const spans = pieces.flatMap(({ body, float }) => [body, float]).filter(Boolean);
      expect(spans.filter(({ from, to }) => from < -BLEED || to > TILE.width + BLEED)).toEqual([]);
      expect(pieces.filter(({ body }) => body && body.to - body.from <= BAR.outline)).toEqual([]);
    }),
  );
});

test('each link of the selected task gets one joint, on a line that crosses the tiles unbroken', () => {
  fc.assert(
    fc.property(anyChart, fc.nat(), (chart, pick) => {
      const { frame, rows, plan } = chart;
      const { id } = rows[pick % rows.length].task;
      const trunks = linkTrunks(frame, rows, focusOn(id, rows, plan.dependencies));
      const tiles = allTiles(chart, trunks);
      const onTile = ({ x }) => x >= 0 && x < TILE.width;

      const own = plan.dependencies.filter((link) => link.predecessorId === id || link.successorId === id);
      expect(tiles.flatMap(({ joints }) => joints).filter(onTile)).toHaveLength(own.length);

      const uprights = tiles
        .flatMap(({ links }) => links)
        .flatMap(([a, b]) => (onTile(a) ? { from: a.y, to: b.y } : []));
      expect(shownLength(uprights, TILE.rows * frame.rowHeight)).toBeCloseTo(
        trunks.reduce((sum, { top, bottom }) => sum + bottom - top, 0),
      );
    }),
  );
});

test('anywhere in 300 days at the finest grid, a few tiles cover the view', () => {
  const tasks = Array.from({ length: 300 }, (_, day) => task(`${day}`, null, 1440, day ? [`${day - 1}`] : []));
  const { frame } = chartOf({ tasks }, 15);
  const bandHeight = TILE.rows * frame.rowHeight;

  fc.assert(
    fc.property(fc.integer({ min: frame.travel.from, max: frame.travel.to }), fc.nat(15_000), (left, top) => {
      const columns = columnsNear(frame, left, 240);
      const bands = bandsNear(frame, 300, { from: top, to: top + 600 }, 150);
      expect(columnStart(columns.from)).toBeLessThanOrEqual(left);
      expect(columnStart(columns.to)).toBeGreaterThanOrEqual(left + frame.width);
      expect(bands.from * bandHeight).toBeLessThanOrEqual(top);
      expect(bands.to * bandHeight).toBeGreaterThanOrEqual(top + 600);
      expect(numbersIn(columns).length * numbersIn(bands).length).toBeLessThanOrEqual(24);
    }),
  );
});
