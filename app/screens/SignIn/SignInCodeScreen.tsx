import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmailCard } from '@/components/EmailCard';
import { ErrorText } from '@/components/ErrorText';
import { Button, Page, showToast, spacing, TextField, typography } from '@/design-system';
import { CODE_LENGTH } from '@/domain/accountForms';
import { extractDigits } from '@/domain/typedText';
import { useCountdown } from '@/hooks/useCountdown';

import { useCodeRequest, useCodeVerification } from './useEmailCode';

const RESEND_DELAY_MS = 60_000;

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verification = useCodeVerification(email);
  const codeRequest = useCodeRequest();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const resendSeconds = useCountdown((now) => Math.ceil((sentAt + RESEND_DELAY_MS - now) / 1000));

  function changeCode(text: string): void {
    const digits = extractDigits(text).slice(0, CODE_LENGTH);
    if (verification.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verification.verify(digits);
    else verification.reset();
  }

  function resendCode(): void {
    codeRequest.send(email, () => {
      setSentAt(Date.now());
      changeCode('');
      showToast(t('account.code.resent'));
    });
  }

  return (
    <Page title={t('account.code.title')} onBack={navigation.goBack}>
      <EmailCard label={t('account.code.sentTo')} email={email} />
      <TextField
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        value={code}
        error={verification.errorMessage}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        onChangeText={changeCode}
      />
      <View style={styles.actions}>
        <Button
          label={t('account.code.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.verify(code)}
        />
        <Button
          label={
            resendSeconds > 0
              ? t('account.code.resendIn', { seconds: resendSeconds })
              : t('account.code.resend')
          }
          variant="text"
          isCompact
          isDisabled={resendSeconds > 0}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <ErrorText message={codeRequest.errorMessage} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.pageTitle.fontFamily,
    fontSize: typography.pageTitle.fontSize,
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
  actions: { gap: spacing.sm },
});
