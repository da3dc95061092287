import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type RefObject } from 'react';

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

  // A write that was under way may store the work while the question is open.
  useEffect(() => {
    if (wanted && !changed) navigation.dispatch(wanted);
  }, [wanted, changed, navigation]);

  return (
    wanted && <DiscardConfirmation onDiscard={() => navigation.dispatch(wanted)} onClose={() => setWanted(null)} />
  );
};
