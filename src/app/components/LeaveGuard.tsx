import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type RefObject } from 'react';

import { DiscardConfirmation } from './DiscardConfirmation';

type Props = {
  changed: boolean;
  /** A form sets this just before it closes itself, once its work is stored. */
  finished?: RefObject<boolean>;
};

/** Asks before a changed form is left, by button, gesture or tab. */
export const LeaveGuard = ({ changed, finished }: Props): ReactElement | null => {
  const navigation = useNavigation();
  const [wanted, setWanted] = useState<NavigationAction | null>(null);

  usePreventRemove(changed, ({ data }) =>
    finished?.current ? navigation.dispatch(data.action) : setWanted(data.action),
  );

  return (
    wanted && <DiscardConfirmation onDiscard={() => navigation.dispatch(wanted)} onClose={() => setWanted(null)} />
  );
};
