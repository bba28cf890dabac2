import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/generated';
import { Button, Card, ProgressBar, spacing, Text } from '@/design-system';
import { useTextbookProgress } from '@/hooks/useTextbookProgress';

interface CurrentTextbookCardProps {
  lessons: Lesson[];
  onChangeUnit: () => void;
}

export function CurrentTextbookCard({
  lessons,
  onChangeUnit,
}: CurrentTextbookCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { masteredCount } = useTextbookProgress(lessons);
  const label = t('lessons.textbook.masteredCount', { masteredCount, count: lessons.length });
  return (
    <Card>
      <Text variant="row">{label}</Text>
      <ProgressBar value={masteredCount} total={lessons.length} label={label} color="success" />
      <View style={styles.actions}>
        <Button
          label={t('lessons.textbook.changeUnit')}
          variant="neutral"
          isCompact
          onPress={onChangeUnit}
          style={styles.action}
        />
        <Button
          label={t('lessons.textbook.change')}
          variant="neutral"
          isCompact
          onPress={() => navigation.navigate('TextbookPicker')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
