import type { ComponentType, ReactNode } from 'react';

import type { Clock } from '../entities/settings';

export type WallTimePickerProps = {
  mode: 'date' | 'time';
  /** `2027-06-12` for a date and `18:00` for a time, in no zone. */
  value: string;
  onChange: (value: string) => void;
  /** The control's name, such as "Start date". */
  label: string;
  /** The value as the field shows it, for screen readers. */
  valueText: string;
  clock: Clock;
  scheme: 'light' | 'dark';
  /** The app's bottom sheet, for a picker that brings no dialog of its own. */
  Sheet: ComponentType<{ title: string; onClose: () => void; children: ReactNode }>;
  /** The field as the app draws it. A tap on it opens the picker. */
  children: ReactNode;
};

export type WallTimePicker = ComponentType<WallTimePickerProps>;
