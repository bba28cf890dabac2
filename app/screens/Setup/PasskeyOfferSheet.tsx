import key from '@iconify-icons/fluent-emoji-flat/key';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/ErrorText';
import { Button, Icon, Sheet, showToast, spacing, Text, Tile } from '@/design-system';
import { usePasskeyRegistration } from '@/hooks/usePasskeys';
import { usePasskeyOfferStore } from '@/stores/passkeyOffer';

function closeOffer(): void {
  usePasskeyOfferStore.setState({ isAnswered: true });
}

/** Offers a passkey once, after an account's first sign-in. */
export function PasskeyOfferSheet(): ReactNode {
  const { t } = useTranslation();
  const { isAnswered } = usePasskeyOfferStore();
  const registration = usePasskeyRegistration(() => {
    closeOffer();
    showToast(t('account.passkeys.added'));
  });
  return (
    <Sheet isOpen={!isAnswered} title={t('account.passkeys.offerTitle')} onClose={closeOffer}>
      <View style={styles.explanation}>
        <Tile tint="purple" size={88}>
          <Icon source={key} size={52} />
        </Tile>
        <Text color="textSecondary" align="center">
          {t('account.passkeys.explanation')}
        </Text>
      </View>
      <View style={styles.actions}>
        <ErrorText message={registration.errorMessage} />
        <Button
          label={t('account.passkeys.add')}
          isLoading={registration.isPending}
          onPress={registration.register}
        />
        <Button label={t('account.passkeys.notNow')} variant="neutral" onPress={closeOffer} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: spacing.lg },
  actions: { gap: spacing.sm },
});
