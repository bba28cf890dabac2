import alert from '@iconify-icons/fluent/alert-24-filled';
import alertOff from '@iconify-icons/fluent/alert-off-24-filled';
import add from '@iconify-icons/fluent/add-24-filled';
import subtract from '@iconify-icons/fluent/subtract-24-filled';
import { useMutation, useQuery } from '@tanstack/react-query';
import { addMinutes, format, parse } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner, Card, IconButton, spacing, SwitchRow, Text, Tile } from '@/design-system';
import { useServices } from '@/services';
import { useReminderStore } from '@/stores/reminder';

const TIME_FORMAT = 'HH:mm';
const STEP_MINUTES = 30;

function shiftReminder(minutes: number): void {
  useReminderStore.setState(({ time }) => ({
    time: format(addMinutes(parse(time, TIME_FORMAT, 0), minutes), TIME_FORMAT),
  }));
}

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { isEnabled, time } = useReminderStore();
  const permission = useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSuccess: (isGranted) => useReminderStore.setState({ isEnabled: isGranted }),
  });
  // Read again on return from the system's Settings, where the permission can be revoked.
  const { data: hasPermission } = useQuery({
    queryKey: ['reminderPermission', isEnabled],
    queryFn: () => reminders.hasPermission(),
    persister: undefined,
    staleTime: 0,
    gcTime: 0,
  });
  const isRefused = permission.isError || permission.data === false;
  const isBlocked = isEnabled ? hasPermission === false : isRefused;

  return (
    <>
      <Card isFlush>
        <SwitchRow
          title={t('me.reminder.label')}
          leading={<Tile icon={alert} tint="yellow" />}
          value={isEnabled}
          onChange={(isOn) =>
            isOn ? permission.mutate() : useReminderStore.setState({ isEnabled: false })
          }
        />
        {isEnabled && (
          <View style={styles.time}>
            <IconButton
              icon={subtract}
              label={t('me.reminder.earlier')}
              onPress={() => shiftReminder(-STEP_MINUTES)}
            />
            <Text variant="pageTitle" aria-live="polite" style={styles.timeText}>
              {time}
            </Text>
            <IconButton
              icon={add}
              label={t('me.reminder.later')}
              onPress={() => shiftReminder(STEP_MINUTES)}
            />
          </View>
        )}
      </Card>
      {isBlocked && (
        <Banner
          icon={alertOff}
          message={t('me.reminder.denied')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.lg,
  },
  timeText: { fontVariant: ['tabular-nums'] },
});
