import lock from '@iconify-icons/fluent/lock-closed-24-filled';
import type { ComponentProps, ReactNode } from 'react';

import { Icon, ListRow, useTheme } from '@/design-system';
import { useParentCheck } from '@/hooks/useParentCheck';

type GuardedRowProps = Omit<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> & {
  onPass: () => void;
};

/** A row with a lock, which opens after the parent check. */
export function GuardedRow({ onPass, ...rowProps }: GuardedRowProps): ReactNode {
  const { colors } = useTheme();
  const runAfterParentCheck = useParentCheck();
  return (
    <ListRow
      {...rowProps}
      trailing={<Icon source={lock} size={20} color={colors.textSecondary} />}
      onPress={() => runAfterParentCheck(onPass)}
    />
  );
}
