import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Textbook } from '@/api/generated';
import { TextbookCover } from '@/components/TextbookCover';
import { Badge, Card, spacing, Text } from '@/design-system';

interface TextbookRowProps {
  textbook: Textbook;
  onPress: () => void;
}

export function TextbookRow({ textbook, onPress }: TextbookRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.row}>
      <TextbookCover url={textbook.coverUrl} width={78} />
      <View style={styles.text}>
        <Text variant="heading">{textbook.title}</Text>
        <Text variant="secondary" color="textSecondary">
          {t(`browse.volume.${textbook.term}`, { grade: textbook.grade })}
        </Text>
        <Badge
          label={t(`browse.startGrade.${textbook.startGrade}`)}
          tint={textbook.startGrade === 'g1' ? 'green' : 'blue'}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
