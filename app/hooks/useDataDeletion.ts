import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useChildDeletion, useChildren } from '@/api/children';
import { deleteAccount } from '@/api/generated';
import { deleteServerImageSet } from '@/api/imageSets';
import { showToast } from '@/design-system';
import { useServices } from '@/services';
import {
  deleteDraftPhotos,
  listOwnedImageSets,
  queueServerDeletion,
} from '@/stores/imageSets/deletions';
import { deleteRecordingFiles } from '@/stores/recordings';
import { useReminderStore } from '@/stores/reminder';
import { endSession, selectChild, useSessionStore } from '@/stores/session';
import {
  getAccountKeyPrefix,
  getChildKeyPrefix,
  loadStorageScope,
  removeStoredKeys,
} from '@/stores/storageScope';

import { useDownloadStorage } from './useDownload';

/** Returns a function that erases the stored values and files of an owner no longer in use. */
function useOwnerErasure(): (ownerKeyPrefix: string) => Promise<void> {
  const { photoStore, recordingFiles } = useServices();
  return async (ownerKeyPrefix) => {
    // Once the stores have left the owner, none of them writes its keys again.
    await loadStorageScope(useSessionStore.getState());
    await deleteRecordingFiles(ownerKeyPrefix, recordingFiles);
    await deleteDraftPhotos(ownerKeyPrefix, photoStore);
    await removeStoredKeys(ownerKeyPrefix);
  };
}

/** Deletes a child on the server, then on this device. */
export function useDeleteChild(childId: string) {
  const { mutateAsync: deleteOnServer } = useChildDeletion(childId);
  const { removeChildFiles } = useDownloadStorage();
  const eraseOwner = useOwnerErasure();
  return useMutation({
    mutationFn: async () => {
      const session = useSessionStore.getState();
      await deleteOnServer();
      if (session.childId === childId) selectChild(null);
      if (session.accountId) {
        const keyPrefix = getChildKeyPrefix(session.accountId, childId);
        queueServerDeletion(...(await listOwnedImageSets(keyPrefix)));
        await eraseOwner(keyPrefix);
      }
      await removeChildFiles(childId);
    },
  });
}

/** Deletes the account on the server, then its data on this device. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const { tokenStore, reminders } = useServices();
  const { data: children = [] } = useChildren();
  const { clearDownloads, removeChildFiles } = useDownloadStorage();
  const eraseOwner = useOwnerErasure();
  return useMutation({
    mutationFn: async () => {
      const { accountId } = useSessionStore.getState();
      // The server does not link sets to accounts, and deleting one needs a valid token.
      const imageSets = accountId ? await listOwnedImageSets(getAccountKeyPrefix(accountId)) : [];
      await Promise.all(imageSets.map(deleteServerImageSet));
      await deleteAccount();
      await endSession(tokenStore);
      if (accountId) await eraseOwner(getAccountKeyPrefix(accountId));
      await clearDownloads();
      for (const { id } of children) await removeChildFiles(id);
      useReminderStore.setState({ isEnabled: false });
      await reminders.cancelReminder();
      showToast(t('account.management.deleted'));
    },
  });
}
