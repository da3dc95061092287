import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { WallTimePickerProps } from '../../clients/wallTimePicker';
import type { Clock } from '../../entities/settings';
import { PickerButton } from './PickerButton';
import { toPickerOptions } from './toPickerOptions';

// UIDatePicker has no 24-hour switch: its locale decides.
const LOCALE_OF_CLOCK: Record<Clock, string> = { '12h': 'en_US_POSIX', '24h': 'en_GB' };

export const IosWallTimePicker = (props: WallTimePickerProps): ReactElement => {
  const { mode, label, valueText, clock, scheme, Sheet, children } = props;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton label={label} valueText={valueText} onOpen={() => setIsOpen(true)}>
        {children}
      </PickerButton>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DateTimePicker
            {...toPickerOptions(props)}
            display="spinner"
            locale={mode === 'time' ? LOCALE_OF_CLOCK[clock] : undefined}
            themeVariant={scheme}
            style={styles.wheels}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
