import type { ReactNode } from 'react';

import { Text } from '@/design-system';

/** The failure of an action, shown beside its button. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="dangerText" align="center">
      {message}
    </Text>
  );
}
