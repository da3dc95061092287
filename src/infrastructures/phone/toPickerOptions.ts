import type { WallTimePickerProps } from '../../clients/wallTimePicker';

type PickerOptions = {
  mode: WallTimePickerProps['mode'];
  value: Date;
  timeZoneName: string;
  onValueChange: (event: unknown, picked: Date) => void;
};

// Not 1970-01-01: its midnight is 0, which the iOS picker takes for "no value" and replaces with the present time.
const ANY_DAY = '2000-01-01';

/** The native pickers deal in instants. In UTC every wall time is exactly one instant, whatever the device's zone. */
export const toPickerOptions = ({ mode, value, onChange }: WallTimePickerProps): PickerOptions => ({
  mode,
  value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `${ANY_DAY}T${value}:00Z`),
  timeZoneName: 'UTC',
  onValueChange: (_event, picked) => {
    const iso = picked.toISOString();
    onChange(mode === 'date' ? iso.slice(0, 10) : iso.slice(11, 16));
  },
});
