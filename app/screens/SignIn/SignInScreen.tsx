import { zodResolver } from '@hookform/resolvers/zod';
import fingerprint from '@iconify-icons/fluent/fingerprint-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/ErrorText';
import { LinkRow } from '@/components/LinkRow';
import { MeadowScene } from '@/components/MeadowScene';
import { Button, Page, spacing, Text, TextField, useIsKeyboardVisible } from '@/design-system';
import { signInSchema } from '@/domain/accountForms';
import { usePasskeySignIn } from '@/hooks/usePasskeys';

import { useIsShortScreen } from '../Practice/useIsShortScreen';
import { useCodeRequest } from './useEmailCode';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const codeRequest = useCodeRequest();
  const passkey = usePasskeySignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(({ email }) =>
    codeRequest.send(email, () => navigation.navigate('SignInCode', { email })),
  );

  return (
    <Page>
      {!isKeyboardVisible && <MeadowScene heightShare={isShortScreen ? 0.2 : 0.32} />}
      <View style={styles.heading}>
        <Text variant="pageTitle" role="heading" maxFontSizeMultiplier={1}>
          {t('account.signIn.title')}
        </Text>
        <Text color="textSecondary">{t('account.signIn.subtitle')}</Text>
      </View>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('account.signIn.email')}
            placeholder="name@example.com"
            value={field.value}
            error={fieldState.error ? t('account.invalidEmail') : codeRequest.errorMessage}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={field.onChange}
            onSubmitEditing={() => sendCode()}
          />
        )}
      />
      <View style={styles.actions}>
        <Button
          label={t('account.signIn.sendCode')}
          isLoading={codeRequest.isPending}
          onPress={sendCode}
        />
        <Button
          label={t('account.signIn.usePasskey')}
          icon={fingerprint}
          variant="neutral"
          isLoading={passkey.isPending}
          onPress={passkey.signIn}
        />
        <ErrorText message={passkey.errorMessage} />
      </View>
      <View style={styles.legal}>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('account.signIn.consent')}
        </Text>
        <LinkRow
          links={(['terms', 'privacy'] as const).map((document) => ({
            label: t(`legal.${document}.link`),
            onPress: () => navigation.navigate('Legal', { document }),
          }))}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  actions: { gap: spacing.sm },
  legal: { marginTop: 'auto' },
});
