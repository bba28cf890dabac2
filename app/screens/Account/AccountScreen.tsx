import signOutIcon from '@iconify-icons/fluent/sign-out-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/api/account';
import { useSubscription } from '@/api/subscription';
import { EmailCard } from '@/components/EmailCard';
import { Button, ConfirmSheet, ListSkeleton, Page, Section, spacing } from '@/design-system';
import { grantsAccess } from '@/domain/subscription';
import { useDeleteAccount } from '@/hooks/useDataDeletion';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSignOut } from '@/hooks/useSignOut';

import { PasskeyList } from './PasskeyList';
import { useHasUnsyncedProgress } from './useHasUnsyncedProgress';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Page title={t('account.management.title')} onBack={navigation.goBack}>
      {account.isPending && <ListSkeleton rowCount={1} />}
      {account.data && (
        <EmailCard label={t('account.management.signedInAs')} email={account.data.email} />
      )}
      <Section title={t('account.passkeys.title')}>
        <PasskeyList />
      </Section>
      <View style={styles.actions}>
        <SignOutButton />
        <DeleteAccountButton />
      </View>
    </Page>
  );
}

function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const hasUnsyncedProgress = useHasUnsyncedProgress();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('account.management.signOut')}
        icon={signOutIcon}
        variant="neutral"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.management.signOutTitle')}
        message={t(
          hasUnsyncedProgress
            ? 'account.management.unsyncedMessage'
            : 'account.management.signOutMessage',
        )}
        confirmLabel={t('account.management.signOut')}
        isDestructive={hasUnsyncedProgress}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function DeleteAccountButton(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isSubscribed = grantsAccess(useSubscription().data);
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('account.management.delete')}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.management.deleteTitle')}
        message={t(
          isSubscribed
            ? 'account.management.deleteSubscribedMessage'
            : 'account.management.deleteMessage',
        )}
        confirmLabel={t('account.management.deleteConfirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: 'auto', paddingTop: spacing.lg },
});
