import books from '@iconify-icons/fluent-emoji-flat/books';
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import barcodeScanner from '@iconify-icons/fluent/barcode-scanner-24-filled';
import cameraOff from '@iconify-icons/fluent/camera-off-24-filled';
import keyboard from '@iconify-icons/fluent/keyboard-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { usePublishers } from '@/api/catalog';
import type { Publisher } from '@/api/generated';
import { QueryState } from '@/components/QueryState';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Icon,
  ListRow,
  ListSkeleton,
  Page,
  Section,
  Text,
  Tile,
} from '@/design-system';
import { useLanguage } from '@/hooks/useLanguage';

import { BackCoverIllustration } from './BackCoverIllustration';
import { useCameraPermission } from './useCameraPermission';
import { useOpenNewImages } from './useOpenNewImages';

export function TextbookPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishers = usePublishers();
  const openNewImages = useOpenNewImages();
  return (
    <Page title={t('browse.title')} onBack={navigation.goBack}>
      <BarcodeCard />
      <Section title={t('browse.publishers')}>
        <QueryState query={publishers} skeleton={<ListSkeleton rowCount={2} />}>
          {(data) => <PublisherList publishers={data} />}
        </QueryState>
      </Section>
      <Banner
        icon={lightBulb}
        message={t('browse.missingBook')}
        action={{ label: t('common.tabs.NewImages'), onPress: openNewImages }}
      />
    </Page>
  );
}

function BarcodeCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission, requestAccess } = useCameraPermission();

  async function openScanner(): Promise<void> {
    if (await requestAccess()) navigation.navigate('Scan');
  }

  const typeIsbnButton = (
    <Button
      label={t('browse.typeIsbn')}
      icon={keyboard}
      variant="neutral"
      isCompact
      onPress={() => navigation.navigate('IsbnEntry')}
    />
  );

  if (permission === 'denied') {
    return (
      <>
        <Banner
          icon={cameraOff}
          tint="blue"
          message={t('browse.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
        {typeIsbnButton}
      </>
    );
  }
  return (
    <Card>
      <BackCoverIllustration />
      <View>
        <Text variant="heading" align="center">
          {t('browse.scanHeading')}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('browse.scanHelp')}
        </Text>
      </View>
      <Button label={t('browse.scan')} icon={barcodeScanner} onPress={openScanner} />
      {typeIsbnButton}
    </Card>
  );
}

function PublisherList({ publishers }: { publishers: Publisher[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  if (publishers.length === 0) return <EmptyState title={t('browse.noTextbooks')} />;
  return (
    <Card isFlush>
      {publishers.map(({ id, name, translation, textbookCount }) => {
        const title = language === 'zh' ? translation : name;
        return (
          <ListRow
            key={id}
            title={title}
            subtitle={t('browse.textbookCount', { count: textbookCount })}
            leading={
              <Tile>
                <Icon source={books} size={32} />
              </Tile>
            }
            onPress={() => navigation.navigate('PublisherTextbooks', { publisherId: id, title })}
          />
        );
      })}
    </Card>
  );
}
