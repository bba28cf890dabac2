import cardIndexDividers from '@iconify-icons/fluent-emoji-flat/card-index-dividers';
import framedPicture from '@iconify-icons/fluent-emoji-flat/framed-picture';
import moreHorizontal from '@iconify-icons/fluent/more-horizontal-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { Card, Icon, IconButton, ListRow, Section, spacing, Tile } from '@/design-system';
import { useSavedImageSets } from '@/hooks/useSavedImageSets';
import type { SavedImageSet } from '@/stores/savedImageSets';

import { DeviceOnlyNote } from '../DeviceOnlyNote';
import { useDateFormatter } from '../useDateFormatter';
import { SavedSetSheet } from './SavedSetSheet';

const IMAGE_SIZE = 34;

function SavedSetRow({
  imageSet,
  onOptions,
}: {
  imageSet: SavedImageSet;
  onOptions: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const { id, title, cardCount, imageUrl, savedAt } = imageSet;
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          title={title}
          subtitle={`${t('imageSets.cardCount', { count: cardCount })} · ${formatDate(savedAt)}`}
          maxTitleLineCount={2}
          leading={
            <Tile>
              {imageUrl ? (
                <MediaImage url={imageUrl} size={IMAGE_SIZE} />
              ) : (
                <Icon source={framedPicture} size={IMAGE_SIZE} />
              )}
            </Tile>
          }
          trailing={false}
          onPress={() => navigation.navigate('Lesson', { deck: { kind: 'imageSet', id } })}
        />
      </View>
      <IconButton
        icon={moreHorizontal}
        label={t('imageSets.saved.options', { title })}
        variant="text"
        onPress={onOptions}
      />
    </View>
  );
}

export function SavedSetList(): ReactNode {
  const { t } = useTranslation();
  const { imageSets } = useSavedImageSets();
  const [selectedSet, setSelectedSet] = useState<SavedImageSet | null>(null);
  return (
    <Section title={t('imageSets.saved.title')}>
      <Card isFlush>
        {imageSets.map((imageSet) => (
          <SavedSetRow
            key={imageSet.id}
            imageSet={imageSet}
            onOptions={() => setSelectedSet(imageSet)}
          />
        ))}
        {imageSets.length === 0 && (
          <ListRow
            title={t('imageSets.saved.emptyTitle')}
            subtitle={t('imageSets.saved.emptyHelp')}
            leading={
              <Tile>
                <Icon source={cardIndexDividers} size={IMAGE_SIZE} />
              </Tile>
            }
          />
        )}
      </Card>
      {imageSets.length > 0 && <DeviceOnlyNote />}
      {selectedSet && (
        <SavedSetSheet imageSet={selectedSet} onHidden={() => setSelectedSet(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  link: { flex: 1, marginRight: -spacing.lg },
});
