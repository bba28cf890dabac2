import add from '@iconify-icons/fluent/add-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import trash from '@iconify-icons/fluent/delete-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmSheet, IconButton, Page, spacing, Text } from '@/design-system';

import type { ReadyGeneration } from '../Generation/useGeneration';
import { PagePhoto } from '../PagePhoto';
import { PageTabs } from './PageTabs';
import { PreviewCard } from './PreviewCard';
import { PreviewNotices } from './PreviewNotices';
import { SaveSheet } from './SaveSheet';

export function CardSetPreview({
  imageSet,
  credentials,
  onDiscard,
}: ReadyGeneration & { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cards, pages } = imageSet;
  const [pageIndex, setPageIndex] = useState(cards[0]?.pageIndex ?? 0);
  const [openSheet, setOpenSheet] = useState<'save' | 'discard' | null>(null);
  const page = pages[pageIndex];
  const hasCards = cards.some((card) => card.pageIndex === pageIndex);

  return (
    <Page
      title={t('imageSets.preview.title')}
      subtitle={t('imageSets.cardCount', { count: cards.length })}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={trash}
          label={t('imageSets.preview.discard')}
          onPress={() => setOpenSheet('discard')}
        />
      }
      footer={
        <Button
          label={t('imageSets.preview.save')}
          icon={checkmark}
          onPress={() => setOpenSheet('save')}
        />
      }
    >
      <PreviewNotices imageSet={imageSet} />
      {pages.length > 1 && (
        <PageTabs imageSet={imageSet} selectedIndex={pageIndex} onSelect={setPageIndex} />
      )}
      {page && <PagePhoto key={pageIndex} url={page.photoUrl} pageIndex={pageIndex} />}
      <View style={styles.cards}>
        <Text variant="secondary" color="textSecondary">
          {t(hasCards ? 'imageSets.preview.hint' : 'imageSets.preview.noCards')}
        </Text>
        {cards.map(
          (card, cardIndex) =>
            card.pageIndex === pageIndex && (
              <PreviewCard
                key={cardIndex}
                card={card}
                onPress={() => navigation.navigate('CardEditor', { pageIndex, cardIndex })}
              />
            ),
        )}
        <Button
          label={t('imageSets.preview.addCard')}
          icon={add}
          variant="neutral"
          onPress={() => navigation.navigate('CardEditor', { pageIndex })}
        />
      </View>
      <SaveSheet
        isOpen={openSheet === 'save'}
        onOpen={() => setOpenSheet('save')}
        imageSet={imageSet}
        credentials={credentials}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'discard'}
        isDestructive
        title={t('imageSets.preview.discardTitle')}
        message={t('imageSets.preview.discardMessage')}
        confirmLabel={t('imageSets.preview.discard')}
        onConfirm={onDiscard}
        onClose={() => setOpenSheet(null)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
