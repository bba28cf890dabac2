import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Child } from '@/api/generated';
import { ChildAvatar } from '@/components/ChildAvatar';
import { ListRow } from '@/design-system';

interface ChildRowProps {
  child: Child;
  isActive?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function ChildRow({ child, isActive = false, ...rowProps }: ChildRowProps): ReactNode {
  const { t } = useTranslation();
  const grade = t('common.grade', { grade: child.grade });
  return (
    <ListRow
      title={child.nickname}
      subtitle={isActive ? `${grade} · ${t('account.child.active')}` : grade}
      leading={<ChildAvatar avatar={child.avatar} />}
      {...rowProps}
    />
  );
}
