import abacus from '@iconify-icons/fluent-emoji-flat/abacus';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Sheet, spacing, Text, TextField } from '@/design-system';
import {
  createMultiplication,
  getRemainingLockSeconds,
  MAX_FAILURE_COUNT,
  NO_ATTEMPTS,
  recordFailure,
} from '@/domain/parentCheck';
import { extractDigits } from '@/domain/typedText';
import { playHaptic } from '@/hooks/haptics';
import { useCountdown } from '@/hooks/useCountdown';
import { useParentCheckAttempts, useParentCheckRequest } from '@/stores/parentCheck';

const MAX_ANSWER_LENGTH = 4;

function closeParentCheck(): void {
  useParentCheckRequest.setState({ onPass: null });
}

/** Shows the check that `useParentCheck` requests, and runs the action once the sheet is gone. */
export function ParentCheckHost(): ReactNode {
  const { t } = useTranslation();
  const onPass = useParentCheckRequest((request) => request.onPass);
  const approvedAction = useRef<(() => void) | null>(null);
  useEffect(() => closeParentCheck, []);

  function approveAction(): void {
    approvedAction.current ??= onPass;
    closeParentCheck();
  }

  function runApprovedAction(): void {
    const action = approvedAction.current;
    approvedAction.current = null;
    action?.();
  }

  return (
    <Sheet
      isOpen={onPass !== null}
      title={t('account.parentCheck.title')}
      onClose={closeParentCheck}
      onHidden={runApprovedAction}
    >
      <ParentCheck onPass={approveAction} />
    </Sheet>
  );
}

function ParentCheck({ onPass }: { onPass: () => void }): ReactNode {
  const { t } = useTranslation();
  const attempts = useParentCheckAttempts();
  const lockSeconds = useCountdown((now) => getRemainingLockSeconds(attempts, now));
  if (lockSeconds === 0) return <MultiplicationForm onPass={onPass} />;
  return (
    <>
      <Card tint="yellow" style={styles.lock}>
        <Icon source={locked} size={56} />
        <Text variant="heading" align="center" role="alert">
          {t('account.parentCheck.locked')}
        </Text>
        <Text align="center" role="timer">
          {t('account.parentCheck.lockCountdown', { seconds: lockSeconds })}
        </Text>
      </Card>
      <Button
        label={t('account.parentCheck.dismiss')}
        variant="neutral"
        onPress={closeParentCheck}
      />
    </>
  );
}

function MultiplicationForm({ onPass }: { onPass: () => void }): ReactNode {
  const { t } = useTranslation();
  const failureCount = useParentCheckAttempts((attempts) => attempts.failureCount);
  const [{ left, right }, setMultiplication] = useState(createMultiplication);
  const [answer, setAnswer] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  function checkAnswer(): void {
    if (answer === '') return;
    if (Number(answer) === left * right) {
      useParentCheckAttempts.setState(NO_ATTEMPTS);
      return onPass();
    }
    playHaptic('error');
    useParentCheckAttempts.setState((attempts) => recordFailure(attempts, Date.now()));
    setMultiplication(createMultiplication());
    setAnswer('');
    setHasFailed(true);
  }

  const remainingCount = MAX_FAILURE_COUNT - failureCount;
  return (
    <>
      <Card tint="purple" style={styles.question}>
        <Icon source={abacus} size={44} />
        <View style={styles.questionText}>
          <Text variant="secondary">{t('account.parentCheck.prompt')}</Text>
          <Text variant="pageTitle">{`${left} × ${right} = ?`}</Text>
        </View>
      </Card>
      <TextField
        label={t('account.parentCheck.answer')}
        value={answer}
        error={hasFailed ? t('account.parentCheck.wrong', { count: remainingCount }) : undefined}
        autoFocus
        inputMode="numeric"
        enterKeyHint="done"
        submitBehavior="submit"
        maxLength={MAX_ANSWER_LENGTH}
        onChangeText={(text) => setAnswer(extractDigits(text))}
        onSubmitEditing={checkAnswer}
      />
      <Button
        label={t('account.parentCheck.submit')}
        isDisabled={answer === ''}
        onPress={checkAnswer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lock: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  question: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  questionText: { flex: 1 },
});
