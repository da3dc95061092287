import { useState, type ReactElement } from 'react';

import type { WallTimePickerProps } from '../../src/clients/wallTimePicker';

/** The browser's own date or time input lies over the app's field, and shows while it has the focus. */
export const BrowserWallTimePicker = ({
  mode,
  value,
  onChange,
  label,
  children,
}: WallTimePickerProps): ReactElement => {
  const [incomplete, setIncomplete] = useState(false);

  return (
    <div className="wall-time">
      <div aria-hidden>{children}</div>
      <input
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={incomplete ? '' : value}
        onChange={({ target }) => {
          setIncomplete(target.value === '');
          if (target.value !== '') onChange(target.value);
        }}
        onBlur={() => setIncomplete(false)}
      />
    </div>
  );
};
