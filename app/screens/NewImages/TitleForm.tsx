import { zodResolver } from '@hookform/resolvers/zod';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import type { PropsWithChildren, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, TextField } from '@/design-system';
import { MAX_TITLE_LENGTH, titleFormSchema } from '@/domain/imageSets/cards';

import { useValidationMessage } from './useValidationMessage';

interface TitleFormProps {
  initialTitle: string;
  isSaving?: boolean;
  onSubmit: (title: string) => void;
}

/** The name field of a set and its Save button, with `children` between them. */
export function TitleForm({
  initialTitle,
  isSaving = false,
  onSubmit,
  children,
}: PropsWithChildren<TitleFormProps>): ReactNode {
  const { t } = useTranslation();
  const getMessage = useValidationMessage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(titleFormSchema),
    defaultValues: { title: initialTitle },
  });
  const { field, fieldState } = useController({ control, name: 'title' });
  const submitTitle = handleSubmit(({ title }) => onSubmit(title));

  return (
    <>
      <TextField
        label={t('imageSets.save.name')}
        value={field.value}
        error={getMessage(fieldState.error)}
        maxLength={MAX_TITLE_LENGTH}
        readOnly={isSaving}
        returnKeyType="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitTitle()}
      />
      {children}
      <Button
        label={t('common.save')}
        icon={checkmark}
        isLoading={isSaving}
        onPress={submitTitle}
      />
    </>
  );
}
