import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createChild,
  deleteChild,
  listChildren,
  updateChild,
  type Child,
  type ChildCreation,
  type ChildUpdate,
} from './generated';

const CHILDREN_KEY = ['children'];

export function useChildren() {
  return useQuery({ queryKey: CHILDREN_KEY, queryFn: async () => (await listChildren()).data });
}

/** Returns a function that changes the cached list at once, then refetches it to persist it. */
function useChildrenUpdater() {
  const queryClient = useQueryClient();
  return (update: (children: Child[]) => Child[]) => {
    queryClient.setQueryData<Child[]>(CHILDREN_KEY, (children) => children && update(children));
    void queryClient.refetchQueries({ queryKey: CHILDREN_KEY });
  };
}

export function useCreateChild() {
  const updateChildren = useChildrenUpdater();
  return useMutation({
    mutationFn: async (body: ChildCreation) => (await createChild({ body })).data,
    onSuccess: (created) => updateChildren((children) => [...children, created]),
  });
}

export function useChildUpdate(childId: string) {
  const updateChildren = useChildrenUpdater();
  return useMutation({
    mutationFn: async (body: ChildUpdate) => (await updateChild({ path: { childId }, body })).data,
    onSuccess: (updated) =>
      updateChildren((children) =>
        children.map((child) => (child.id === childId ? updated : child)),
      ),
  });
}

export function useChildDeletion(childId: string) {
  const updateChildren = useChildrenUpdater();
  return useMutation({
    mutationFn: () => deleteChild({ path: { childId } }),
    onSuccess: () => updateChildren((children) => children.filter(({ id }) => id !== childId)),
  });
}
