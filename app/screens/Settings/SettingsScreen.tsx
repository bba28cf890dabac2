import person from '@iconify-icons/fluent/person-24-filled';
import phoneVibrate from '@iconify-icons/fluent/phone-vibrate-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { chineseIcon } from '@/components/chineseIcon';
import { GuardedRow } from '@/components/GuardedRow';
import {
  Card,
  Page,
  Section,
  SegmentedControl,
  spacing,
  SwitchRow,
  Text,
  Tile,
} from '@/design-system';
import { updateSettings, useSettingsStore, type Settings } from '@/stores/settings';

import { ReminderSettings } from './ReminderSettings';
import { StorageSettings } from './StorageSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettingsStore();

  return (
    <Page title={t('me.settings.title')} onBack={navigation.goBack}>
      <Card isFlush>
        <GuardedRow
          title={t('account.management.title')}
          subtitle={t('account.management.subtitle')}
          leading={<Tile icon={person} tint="purple" />}
          onPass={() => navigation.navigate('Account')}
        />
      </Card>
      <Section title={t('me.settings.reading')}>
        <Card isFlush>
          <Choice
            label={t('me.settings.voice.label')}
            options={(['female', 'male'] as const).map((value) => ({
              value,
              label: t(`me.settings.voice.${value}`),
            }))}
            value={settings.voice}
            onChange={(voice) => updateSettings({ voice })}
          />
          <Choice
            label={t('me.settings.speed.label')}
            hint={t('me.settings.speed.hint')}
            options={(['auto', 'slow', 'normal'] as const).map((value) => ({
              value,
              label: t(`me.settings.speed.${value}`),
            }))}
            value={settings.speed}
            onChange={(speed) => updateSettings({ speed })}
          />
          <SwitchRow
            title={t('me.settings.translation')}
            leading={<Tile icon={chineseIcon} tint="blue" />}
            value={settings.isTranslationShown}
            onChange={(isTranslationShown) => updateSettings({ isTranslationShown })}
          />
        </Card>
        <ReminderSettings />
      </Section>
      <Section title={t('me.settings.general')}>
        <Card isFlush>
          <Choice
            label={t('me.settings.language')}
            options={[
              { value: 'system', label: t('me.settings.appearance.system') },
              { value: 'zh', label: '中文' },
              { value: 'en', label: 'English' },
            ]}
            value={settings.language}
            onChange={(language: Settings['language']) => updateSettings({ language })}
          />
          <Choice
            label={t('me.settings.appearance.label')}
            options={(['system', 'light', 'dark'] as const).map((value) => ({
              value,
              label: t(`me.settings.appearance.${value}`),
            }))}
            value={settings.appearance}
            onChange={(appearance) => updateSettings({ appearance })}
          />
          <SwitchRow
            title={t('me.settings.haptics')}
            leading={<Tile icon={phoneVibrate} tint="green" />}
            value={settings.isHapticsEnabled}
            onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
          />
        </Card>
      </Section>
      <Section title={t('me.settings.storage.title')}>
        <StorageSettings />
      </Section>
    </Page>
  );
}

function Choice<Value>({
  hint,
  ...controlProps
}: ComponentProps<typeof SegmentedControl<Value>> & { hint?: string }): ReactNode {
  return (
    <View style={styles.choice}>
      <Text variant="row">{controlProps.label}</Text>
      <SegmentedControl {...controlProps} />
      {hint ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
});
