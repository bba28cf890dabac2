import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Story } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { createStylesHook, LessonFrame, radii, SegmentedProgress } from '@/design-system';
import type { RecordedStep } from '@/domain/stories/steps';

import { useIsShortScreen } from '../Practice/useIsShortScreen';

interface SceneFrameProps {
  story: Story;
  step: RecordedStep;
  sceneIndex: number;
  footer: ReactNode;
}

/** The lesson frame with one scene's image above `children`. */
export function SceneFrame({
  story,
  step,
  sceneIndex,
  footer,
  children,
}: PropsWithChildren<SceneFrameProps>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const progress = { number: sceneIndex + 1, total: story.scenes.length };
  const sceneLabel = t('stories.recording.scene', progress);
  return (
    <LessonFrame
      title={t(`stories.steps.${step}.title`)}
      subtitle={sceneLabel}
      onClose={navigation.goBack}
      header={
        <SegmentedProgress value={progress.number} total={progress.total} label={sceneLabel} />
      }
      footer={footer}
    >
      <MediaImage
        url={story.scenes[sceneIndex]?.imageUrl ?? story.imageUrl}
        contentFit="cover"
        style={[styles.image, isShortScreen && styles.shortImage]}
      />
      {children}
    </LessonFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  image: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  shortImage: { width: '76%', alignSelf: 'center' },
}));
