import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import chevronRight from '@iconify-icons/fluent/chevron-right-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Page, Text, useTheme } from '@/design-system';
import { useDraftStore } from '@/stores/imageSets/draft';

import { GenerationSummary } from './Generation/GenerationSummary';
import { PhotoSelection } from './Photos/PhotoSelection';
import { SavedSetList } from './SavedSets/SavedSetList';

export function NewImagesScreen(): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const navigation = useNavigation();
  const isStarted = useDraftStore((draft) => draft.startedAt !== null);

  return (
    <Page title={t('common.tabs.NewImages')} subtitle={t('imageSets.subtitle')}>
      {isStarted ? <GenerationSummary /> : <PhotoSelection />}
      <Card tint="yellow" style={styles.tip} onPress={() => navigation.navigate('TextbookPicker')}>
        <Icon source={lightBulb} size={28} />
        <Text variant="secondary" style={[styles.tipText, { color: tints.yellow.text }]}>
          {t('imageSets.libraryTip')}
        </Text>
        <Icon source={chevronRight} size={20} color={tints.yellow.text} />
      </Card>
      <SavedSetList />
    </Page>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', alignItems: 'center' },
  tipText: { flex: 1 },
});
