import type { TaskEntry } from '../runSheet';
import { RUN_OUT, xOf, type Frame, type Span } from './frame';
import { barMidline, barSpan, type Point, type Trunk } from './shapes';

/**
 * Android draws each Svg into one bitmap, so the chart is cut into small tiles and only those near the view exist.
 * A width of 320 is a whole number of pixels at every density, which leaves no seam.
 */
export const TILE = { width: 320, rows: 4 } as const;

/** Shapes are cut this far outside a tile, where their corners and caps don't show. */
export const BLEED = 8;

/** The parts of a bar, and of its float whisker, that are on a tile. */
export type TileBar = {
  taskId: string;
  colour: string;
  critical: boolean;
  y: number;
  body: Span | null;
  float: Span | null;
};

/** In the tile's own coordinates. `joints` mark the bars that the links lead to. */
export type TileShapes = { bars: TileBar[]; links: [Point, Point][]; joints: Point[] };

/** Columns count back from the chart's right end, so the last is −1. */
export const columnStart = (column: number): number => RUN_OUT + column * TILE.width;

/** The columns within `margin` of a view. As in every span of numbered things, `to` is the first one left out. */
export const columnsNear = ({ width, travel }: Frame, left: number, margin: number): Span => ({
  from: Math.floor((Math.max(left - margin, travel.from) - RUN_OUT) / TILE.width),
  to: Math.min(Math.ceil((left + width + margin - RUN_OUT) / TILE.width), 0),
});

/** The bands, each one tile high, within `margin` of a view. */
export const bandsNear = ({ rowHeight }: Frame, rowCount: number, view: Span, margin: number): Span => {
  const bandHeight = TILE.rows * rowHeight;
  return {
    from: Math.max(Math.floor((view.from - margin) / bandHeight), 0),
    to: Math.min(Math.ceil((view.to + margin) / bandHeight), Math.ceil(rowCount / TILE.rows)),
  };
};

export const numbersIn = ({ from, to }: Span): number[] =>
  Array.from({ length: to - from }, (_, count) => from + count);

/** Null for a tile with nothing on it. */
export const tileShapes = (
  frame: Frame,
  rows: TaskEntry[],
  trunks: Trunk[],
  column: number,
  band: number,
): TileShapes | null => {
  const height = TILE.rows * frame.rowHeight;
  const left = columnStart(column);
  const top = band * height;

  const cut = (from: number, to: number, length: number): Span | null =>
    to < -BLEED / 2 || from > length + BLEED / 2
      ? null
      : { from: Math.max(from, -BLEED), to: Math.min(to, length + BLEED) };
  const across = (a: number, b: number) => cut(Math.min(a, b) - left, Math.max(a, b) - left, TILE.width);
  const down = (from: number, to: number) => cut(from - top, to - top, height);

  const firstRow = band * TILE.rows;
  const bars = rows.slice(firstRow, firstRow + TILE.rows).flatMap(({ task, times, crew }, index): TileBar[] => {
    const { from, to } = barSpan(frame, times);
    const earliest = xOf(frame, times.es);
    const body = across(from, to);
    const float = earliest < from ? across(earliest, from) : null;
    const y = barMidline(frame, index);
    return body || float ? [{ taskId: task.id, colour: crew.colour, critical: times.critical, y, body, float }] : [];
  });

  const links: TileShapes['links'] = [];
  const joints: Point[] = [];
  for (const trunk of trunks) {
    const x = trunk.x - left;
    const upright = across(trunk.x, trunk.x) && down(trunk.top, trunk.bottom);
    if (upright)
      links.push([
        { x, y: upright.from },
        { x, y: upright.to },
      ]);

    for (const end of trunk.ends) {
      const y = end.y - top;
      const branch = y > 0 && y < height && across(end.x, trunk.x);
      if (!branch) continue;
      links.push([
        { x: branch.from, y },
        { x: branch.to, y },
      ]);
      if (across(end.x, end.x)) joints.push({ x: end.x - left, y });
    }
  }

  return bars.length + links.length > 0 ? { bars, links, joints } : null;
};
