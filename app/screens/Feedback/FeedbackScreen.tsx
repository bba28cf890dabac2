import { zodResolver } from '@hookform/resolvers/zod';
import send from '@iconify-icons/fluent/send-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type ScrollView } from 'react-native';

import { getErrorStatus } from '@/api/errors';
import { submitFeedback } from '@/api/feedback';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorText } from '@/components/ErrorText';
import {
  Button,
  EmptyState,
  Page,
  SegmentedControl,
  TextField,
  useIsKeyboardVisible,
} from '@/design-system';
import { feedbackSchema, MAX_FEEDBACK_LENGTH } from '@/domain/accountForms';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { APP_VERSION } from '../About/appVersion';

export function FeedbackScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [id] = useState(randomUUID);
  const submission = useMutation({ mutationFn: submitFeedback });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { category: 'problem' as const, message: '', replyEmail: '' },
  });
  const category = useController({ control, name: 'category' });
  const message = useController({ control, name: 'message' });
  const { ref: messageRef } = message.field;
  const replyEmail = useController({ control, name: 'replyEmail' });
  const { ref: replyEmailRef } = replyEmail.field;

  // The address is the only field that the server checks more strictly than the form.
  const isEmailRejected = getErrorStatus(submission.error) === 422;
  const isEmailInvalid = replyEmail.fieldState.invalid || isEmailRejected;
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    // On a small screen the address's error is below the viewport.
    if (isEmailInvalid) scrollRef.current?.scrollToEnd();
  }, [isEmailInvalid]);

  const sendFeedback = handleSubmit((fields) =>
    submission.mutate({
      ...fields,
      id,
      replyEmail: fields.replyEmail || null,
      appVersion: `${APP_VERSION} ${Platform.OS}`,
    }),
  );

  if (submission.isSuccess) {
    return (
      <Page title={t('me.feedback.title')} onBack={navigation.goBack}>
        <EmptyState
          pose={submission.data === 'sent' ? 'cheer' : 'offline'}
          title={t(`me.feedback.${submission.data}.title`)}
          message={t(`me.feedback.${submission.data}.message`)}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      </Page>
    );
  }

  const messageError = t('me.feedback.invalidMessage', { maxLength: MAX_FEEDBACK_LENGTH });
  return (
    <Page
      title={t('me.feedback.title')}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={
        <>
          {submission.error && !isEmailRejected && (
            <ErrorText message={getErrorMessage(submission.error)} />
          )}
          <Button
            label={t('me.feedback.send')}
            icon={send}
            isLoading={submission.isPending}
            onPress={sendFeedback}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('me.feedback.topic')}
        options={feedbackSchema.shape.category.options.map((value) => ({
          value,
          label: t(`me.feedback.categories.${value}`),
        }))}
        value={category.field.value}
        onChange={category.field.onChange}
      />
      <TextField
        ref={messageRef}
        label={t('me.feedback.message')}
        placeholder={t(`me.feedback.placeholders.${category.field.value}`)}
        hint={`${message.field.value.length} / ${MAX_FEEDBACK_LENGTH}`}
        value={message.field.value}
        error={message.fieldState.error && messageError}
        multiline
        style={isKeyboardVisible ? styles.compactMessage : styles.message}
        onChangeText={message.field.onChange}
      />
      <TextField
        ref={replyEmailRef}
        label={t('me.feedback.replyEmail')}
        hint={t('me.feedback.replyHint')}
        value={replyEmail.field.value}
        error={isEmailInvalid ? t('account.invalidEmail') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={replyEmail.field.onChange}
      />
      <DiscardGuard hasUnsavedInput={message.field.value.trim() !== ''} />
    </Page>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 160 },
  compactMessage: { maxHeight: 112 },
});
