import chevronRight from '@iconify-icons/fluent/chevron-right-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lesson, Textbook } from '@/api/generated';
import { TextbookCover } from '@/components/TextbookCover';
import { Card, Icon, Text, useTheme } from '@/design-system';
import { useTextbookProgress } from '@/hooks/useTextbookProgress';

export function TextbookCard({
  textbook,
  lessons,
}: {
  textbook: Textbook;
  lessons: Lesson[];
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { masteredCount } = useTextbookProgress(lessons);
  return (
    <Card
      onPress={() => navigation.navigate('Textbook', { textbookId: textbook.id })}
      style={styles.card}
    >
      <TextbookCover url={textbook.coverUrl} width={60} />
      <View style={styles.text}>
        <Text variant="overline" color="textSecondary">
          {t('lessons.home.myTextbook')}
        </Text>
        <Text variant="heading">{textbook.title}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('lessons.textbook.masteredCount', { masteredCount, count: lessons.length })}
        </Text>
      </View>
      <Icon source={chevronRight} size={20} color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
