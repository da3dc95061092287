import { PALETTE } from './palette';

const light = {
  ground: PALETTE.white,
  soft: PALETTE.mist,
  /** The chosen segment, on `soft`. */
  raised: PALETTE.white,
  line: PALETTE.fog,
  scrim: PALETTE.dusk,
  text: PALETTE.ink,
  muted: PALETTE.slate,
  accent: PALETTE.teal,
  accentTint: PALETTE.tealWash,
  clash: PALETTE.amber,
  clashTint: PALETTE.amberWash,
  danger: PALETTE.red,
  /** Text on an accent or danger fill. */
  onFill: PALETTE.white,
  clear: PALETTE.clear,
};

export type Tone = keyof typeof light;

export type Scheme = 'light' | 'dark';

export type Theme = Record<Tone, string> & { scheme: Scheme };

export const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', ...light },
  dark: {
    scheme: 'dark',
    ground: PALETTE.charcoal,
    soft: PALETTE.graphite,
    raised: PALETTE.steel,
    line: PALETTE.iron,
    scrim: PALETTE.night,
    text: PALETTE.snow,
    muted: PALETTE.ash,
    accent: PALETTE.tealBright,
    accentTint: PALETTE.tealShade,
    clash: PALETTE.amberBright,
    clashTint: PALETTE.amberShade,
    danger: PALETTE.redBright,
    onFill: PALETTE.ink,
    clear: PALETTE.clear,
  },
};
