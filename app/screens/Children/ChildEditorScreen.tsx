import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren, useChildUpdate, useCreateChild } from '@/api/children';
import { getErrorCode } from '@/api/errors';
import type { Child } from '@/api/generated';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorText } from '@/components/ErrorText';
import { Button, ConfirmSheet, Page } from '@/design-system';
import { MAX_CHILD_COUNT } from '@/domain/accountForms';
import { useDeleteChild } from '@/hooks/useDataDeletion';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { ChildFormFields } from './ChildFormFields';
import { useChildForm } from './useChildForm';

/** Edits the child with `childId`, or adds one. */
export function ChildEditorScreen({ route }: StaticScreenProps<{ childId?: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { data: children } = useChildren();
  // A snapshot, so that the form outlasts the child's deletion while it closes.
  const [child] = useState(() => children?.find(({ id }) => id === route.params.childId));
  const { control, isDirty, createSubmitHandler } = useChildForm(child);
  const creation = useCreateChild();
  const update = useChildUpdate(child?.id ?? '');
  const save = child ? update : creation;
  const [isDeleted, setIsDeleted] = useState(false);

  const isFinished = save.isSuccess || isDeleted;
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const errorMessage =
    getErrorCode(save.error) === 'child_limit_reached'
      ? t('account.child.limitReached', { maxCount: MAX_CHILD_COUNT })
      : save.error && getErrorMessage(save.error);

  return (
    <Page
      title={t(child ? 'account.child.edit' : 'account.child.add')}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button
            label={t('common.save')}
            isLoading={save.isPending}
            onPress={createSubmitHandler(save.mutate)}
          />
        </>
      }
    >
      <ChildFormFields control={control} />
      {child && <ChildDeletion child={child} onDeleted={() => setIsDeleted(true)} />}
      <DiscardGuard hasUnsavedInput={isDirty && !isFinished} />
    </Page>
  );
}

function ChildDeletion({ child, onDeleted }: { child: Child; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeleteChild(child.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('account.child.delete')}
        variant="danger"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming && !deletion.isSuccess}
        title={t('account.child.deleteTitle', { nickname: child.nickname })}
        message={t('account.child.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
        onHidden={deletion.isSuccess ? onDeleted : undefined}
      />
    </>
  );
}
