import peopleSwap from '@iconify-icons/fluent/people-swap-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextbookContents } from '@/api/library';
import { ChildAvatar } from '@/components/ChildAvatar';
import { IconButton, radii, Skeleton, spacing, Text } from '@/design-system';
import { useActiveChild } from '@/hooks/useActiveChild';

const AVATAR_SIZE = 68;
const MAX_LARGE_NAME_LENGTH = 4;

export function ProfileHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useActiveChild();
  const textbookTitle = useTextbookContents(child?.textbookId ?? null).data?.textbook.title;
  return (
    <View style={styles.header}>
      {child ? (
        <>
          <ChildAvatar avatar={child.avatar} size={AVATAR_SIZE} />
          <View style={styles.text}>
            <Text
              variant={child.nickname.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'pageTitle'}
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.15}
            >
              {child.nickname}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {[t('common.grade', { grade: child.grade }), textbookTitle]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </View>
        </>
      ) : (
        <>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.full} />
          <Skeleton height={spacing.xxl} style={styles.text} />
        </>
      )}
      <IconButton
        icon={peopleSwap}
        label={t('me.switchChild')}
        onPress={() => navigation.navigate('Children')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
