import type { ReactElement } from 'react';

import { Confirmation } from './Confirmation';

type Props = { onDiscard: () => void; onClose: () => void };

export const DiscardConfirmation = ({ onDiscard, onClose }: Props): ReactElement => (
  <Confirmation
    title="Discard changes?"
    message="What you entered here has not been saved."
    cancelText="Keep editing"
    confirmText="Discard"
    onConfirm={async () => null}
    onDone={onDiscard}
    onClose={onClose}
  />
);
