import edit from '@iconify-icons/fluent/edit-24-filled';
import warning from '@iconify-icons/fluent/warning-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Gloss, ImageSetCard } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { Badge, Card, Icon, spacing, Text, Tile, useTheme } from '@/design-system';
import { shortenMeaning } from '@/domain/imageSets/cards';

function GlossedText({ glosses }: { glosses: Gloss[] }): ReactNode {
  return (
    <View style={styles.glosses}>
      {glosses.map(({ text, meaning }, index) => (
        <View key={index} style={styles.gloss}>
          <Text variant="heading">{text}</Text>
          {meaning ? (
            <Text variant="secondary" color="textSecondary" style={styles.meaning}>
              {shortenMeaning(meaning)}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

export function PreviewCard({
  card,
  onPress,
}: {
  card: ImageSetCard;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const wordMeaning = card.glosses.length === 1 ? card.glosses[0]?.meaning : null;
  const translation = card.translation ?? wordMeaning;
  const warningLabel = card.isUncertain ? t('imageSets.preview.uncertain') : null;

  return (
    <Card
      label={[card.text, warningLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      {card.imageUrl ? (
        <Tile>
          <MediaImage url={card.imageUrl} size={34} />
        </Tile>
      ) : null}
      <View style={styles.content}>
        <View style={styles.header}>
          <Text variant="caption" color="textSecondary">
            {[t(`imageSets.kinds.${card.kind}`), card.speaker].filter(Boolean).join(' · ')}
          </Text>
          {warningLabel ? <Badge label={warningLabel} tint="coral" icon={warning} /> : null}
        </View>
        {translation ? (
          <>
            <Text variant="heading">{card.text}</Text>
            <Text variant="secondary" color="textSecondary">
              {translation}
            </Text>
          </>
        ) : (
          <GlossedText glosses={card.glosses} />
        )}
      </View>
      <Icon source={edit} size={18} color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  content: { flex: 1, gap: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  glosses: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 2 },
  gloss: { alignItems: 'center', maxWidth: '100%' },
  meaning: { fontSize: 12, lineHeight: 16 },
});
