import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { childSchema, type ChildFields } from '@/domain/accountForms';

export function useChildForm(child?: ChildFields): UseFormReturn<ChildFields> {
  return useForm<ChildFields>({
    resolver: zodResolver(childSchema),
    defaultValues: {
      nickname: child?.nickname ?? '',
      grade: child?.grade,
      avatar: child?.avatar ?? 'panda',
    },
  });
}
