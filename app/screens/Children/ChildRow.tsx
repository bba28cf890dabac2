import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Child } from '@/api/generated';
import { ChildAvatar } from '@/components/ChildAvatar';
import { ListRow } from '@/design-system';

interface ChildRowProps {
  child: Child;
  trailing?: ReactNode;
  onPress: () => void;
}

export function ChildRow({ child, ...rowProps }: ChildRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={child.nickname}
      subtitle={t('common.grade', { grade: child.grade })}
      leading={<ChildAvatar avatar={child.avatar} />}
      {...rowProps}
    />
  );
}
