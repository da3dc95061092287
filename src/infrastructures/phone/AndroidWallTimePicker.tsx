import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { WallTimePickerProps } from '../../clients/wallTimePicker';
import { PickerButton } from './PickerButton';
import { toPickerOptions } from './toPickerOptions';

export const AndroidWallTimePicker = (props: WallTimePickerProps): ReactElement => {
  const { label, valueText, clock, children } = props;

  // The library's component would reopen the dialog whenever a callback changed.
  const openDialog = () => DateTimePickerAndroid.open({ ...toPickerOptions(props), is24Hour: clock === '24h' });

  return (
    <PickerButton label={label} valueText={valueText} onOpen={openDialog}>
      {children}
    </PickerButton>
  );
};
