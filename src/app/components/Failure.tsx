import type { ReactElement } from 'react';

import { Button } from './Button';
import { Icon } from './Icon';
import { Notice } from './Notice';

type Props = { title: string; message: string; retryText?: string; onRetry: () => void };

export const Failure = ({ title, message, retryText = 'Try again', onRetry }: Props): ReactElement => (
  <Notice picture={<Icon name="error" size={56} tone="danger" />} title={title} message={message}>
    <Button onPress={onRetry}>{retryText}</Button>
  </Notice>
);
