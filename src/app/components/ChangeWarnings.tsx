import type { ReactElement } from 'react';

import type { ChangeReport } from '../../usecases/describeChange';
import { Text } from './Text';

type Props = { change: ChangeReport };

export const ChangeWarnings = ({ change: { clashWarning, pastWarning } }: Props): ReactElement => (
  <>
    {!!clashWarning && (
      <Text size="small" weight="semibold" tone="clash" numberOfLines={2}>
        {clashWarning}
      </Text>
    )}
    {!!pastWarning && (
      <Text size="small" weight="semibold" tone="danger">
        {pastWarning}
      </Text>
    )}
  </>
);
