import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { childSchema, type ChildFields } from '@/domain/accountForms';

export function useChildForm(child?: ChildFields) {
  const { control, formState, handleSubmit } = useForm<ChildFields>({
    resolver: zodResolver(childSchema),
    defaultValues: {
      nickname: child?.nickname ?? '',
      grade: child?.grade,
      avatar: child?.avatar ?? 'panda',
    },
  });

  function createSubmitHandler(saveChild: (fields: ChildFields) => void) {
    return handleSubmit(
      (fields) => saveChild(fields),
      // On a small screen the keyboard covers the grade's error.
      (errors) => !errors.nickname && Keyboard.dismiss(),
    );
  }

  return { control, isDirty: formState.isDirty, createSubmitHandler };
}
