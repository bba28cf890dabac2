import arrowCounterclockwise from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import star from '@iconify-icons/fluent-emoji-flat/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button, createStylesHook, Icon, Mascot, radii, spacing, Text } from '@/design-system';

import { PracticeFrame } from './PracticeFrame';
import { useIsShortScreen } from './useIsShortScreen';

interface CompletionProps {
  title: string;
  checkedCount: number;
  onRestart: () => void;
  onClose: () => void;
}

export function Completion({
  title,
  checkedCount,
  onRestart,
  onClose,
}: CompletionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useIsShortScreen() ? 160 : 240;

  return (
    <PracticeFrame
      title={title}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <Button
            label={t('practice.completion.restart')}
            icon={arrowCounterclockwise}
            variant="neutral"
            onPress={onRestart}
          />
          <Button label={t('common.done')} icon={checkmark} onPress={onClose} />
        </View>
      }
    >
      <View style={styles.content}>
        <Animated.View
          entering={ZoomIn.springify()}
          style={[styles.disc, { width: size, height: size }]}
        >
          <Mascot pose="cheer" size={size * 0.76} />
          <View style={styles.topLeft}>
            <Icon source={star} size={size * 0.2} />
          </View>
          <View style={styles.topRight}>
            <Icon source={sparkles} size={size * 0.24} />
          </View>
          <View style={styles.bottomLeft}>
            <Icon source={partyPopper} size={size * 0.26} />
          </View>
        </Animated.View>
        <Text variant="pageTitle" role="heading" align="center">
          {t('practice.completion.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('practice.completion.message', { count: checkedCount })}
        </Text>
      </View>
    </PracticeFrame>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: tints.yellow.fill,
  },
  topLeft: { position: 'absolute', top: '4%', left: '-4%' },
  topRight: { position: 'absolute', top: '10%', right: '-10%' },
  bottomLeft: { position: 'absolute', bottom: '2%', left: '-12%' },
  actions: { gap: spacing.sm },
}));
