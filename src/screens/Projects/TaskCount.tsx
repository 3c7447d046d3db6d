import type { ReactNode } from 'react';
import { Text } from '../../components/Text/Text';

export function TaskCount({ count }: { count: number }): ReactNode {
  return (
    count > 0 && (
      <Text variant="value" color="onSurfaceVariant">
        {count}
      </Text>
    )
  );
}
