import { useMutation } from '@tanstack/react-query';

import { signOut } from '@/api/generated';
import { useServices } from '@/services';
import { endSession } from '@/stores/session';

const REVOCATION_TIMEOUT_MS = 4000;

/** Revokes the session if the server is reachable, and removes the token in either case. */
export function useSignOut() {
  const { tokenStore, reminders } = useServices();
  return useMutation({
    mutationFn: async () => {
      await Promise.allSettled([
        signOut({ timeout: REVOCATION_TIMEOUT_MS }),
        reminders.cancelReminder(),
      ]);
      await endSession(tokenStore);
    },
  });
}
