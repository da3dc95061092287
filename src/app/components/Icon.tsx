import AddSymbol from '@material-symbols/svg-300/rounded/add.svg';
import BackSymbol from '@material-symbols/svg-300/rounded/arrow_back_ios_new.svg';
import BlockedSymbol from '@material-symbols/svg-300/rounded/block.svg';
import CalendarSymbol from '@material-symbols/svg-300/rounded/calendar_today.svg';
import CheckSymbol from '@material-symbols/svg-300/rounded/check.svg';
import TickedSymbol from '@material-symbols/svg-300/rounded/check_box-fill.svg';
import UntickedSymbol from '@material-symbols/svg-300/rounded/check_box_outline_blank.svg';
import ForwardSymbol from '@material-symbols/svg-300/rounded/chevron_right.svg';
import CloseSymbol from '@material-symbols/svg-300/rounded/close.svg';
import CopySymbol from '@material-symbols/svg-300/rounded/content_copy.svg';
import DeleteSymbol from '@material-symbols/svg-300/rounded/delete.svg';
import DocumentSymbol from '@material-symbols/svg-300/rounded/description.svg';
import EditSymbol from '@material-symbols/svg-300/rounded/edit.svg';
import ErrorSymbol from '@material-symbols/svg-300/rounded/error.svg';
import EventsSymbol from '@material-symbols/svg-300/rounded/event_note.svg';
import ShareSymbol from '@material-symbols/svg-300/rounded/ios_share.svg';
import DownSymbol from '@material-symbols/svg-300/rounded/keyboard_arrow_down.svg';
import TruckSymbol from '@material-symbols/svg-300/rounded/local_shipping.svg';
import LockSymbol from '@material-symbols/svg-300/rounded/lock.svg';
import MinusSymbol from '@material-symbols/svg-300/rounded/remove.svg';
import ClockSymbol from '@material-symbols/svg-300/rounded/schedule.svg';
import SearchSymbol from '@material-symbols/svg-300/rounded/search.svg';
import SettingsSymbol from '@material-symbols/svg-300/rounded/settings.svg';
import TimelineSymbol from '@material-symbols/svg-300/rounded/view_timeline.svg';
import WarningSymbol from '@material-symbols/svg-300/rounded/warning.svg';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../contexts/theme';
import type { Tone } from '../styles/theme';

const SYMBOLS = {
  add: AddSymbol,
  back: BackSymbol,
  blocked: BlockedSymbol,
  calendar: CalendarSymbol,
  check: CheckSymbol,
  clock: ClockSymbol,
  close: CloseSymbol,
  copy: CopySymbol,
  delete: DeleteSymbol,
  document: DocumentSymbol,
  down: DownSymbol,
  edit: EditSymbol,
  error: ErrorSymbol,
  events: EventsSymbol,
  forward: ForwardSymbol,
  lock: LockSymbol,
  minus: MinusSymbol,
  search: SearchSymbol,
  settings: SettingsSymbol,
  share: ShareSymbol,
  ticked: TickedSymbol,
  timeline: TimelineSymbol,
  truck: TruckSymbol,
  unticked: UntickedSymbol,
  warning: WarningSymbol,
};

export type IconName = keyof typeof SYMBOLS;

/** `color` is for libraries that hand one in. Screens give a `tone`. */
type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

export const Icon = ({ name, size = 22, tone = 'text', color }: Props): ReactElement => {
  const theme = useTheme();
  const Drawing = SYMBOLS[name];
  return <Drawing width={size} height={size} fill={color ?? theme[tone]} style={styles.icon} aria-hidden />;
};

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
