import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/design-system';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** Replaces the question's default wording, which is about typed text. */
  texts?: { title: string; message: string; confirmLabel: string };
}

/** Asks before the screen is left while it has unsaved input. */
export function DiscardGuard({ hasUnsavedInput, texts }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null && !isConfirmed}
      title={t('account.discard.title')}
      message={t('account.discard.message')}
      confirmLabel={t('account.discard.confirm')}
      {...texts}
      isDestructive
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setBlockedAction(null)}
      onHidden={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
