import arrowRepeatAll from '@iconify-icons/fluent/arrow-repeat-all-24-filled';
import eye from '@iconify-icons/fluent/eye-24-filled';
import puzzlePiece from '@iconify-icons/fluent/puzzle-piece-24-filled';
import trophy from '@iconify-icons/fluent/trophy-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Stepper } from '@/design-system';
import type { LessonStage } from '@/domain/progress/records';

const STAGE_STEPS = [
  { stage: 'preview', icon: eye, tint: 'yellow' },
  { stage: 'review', icon: arrowRepeatAll, tint: 'blue' },
  { stage: 'consolidate', icon: puzzlePiece, tint: 'purple' },
  { stage: 'mastered', icon: trophy, tint: 'green' },
] as const;

export function StageBadge({ stage }: { stage: LessonStage }): ReactNode {
  const { t } = useTranslation();
  const step = STAGE_STEPS.find((candidate) => candidate.stage === stage);
  return <Badge label={t(`lessons.stage.${stage}`)} tint={step?.tint} icon={step?.icon} />;
}

export function StageStepper({ stage }: { stage: LessonStage }): ReactNode {
  const { t } = useTranslation();
  const steps = STAGE_STEPS.map((step) => ({ ...step, label: t(`lessons.stage.${step.stage}`) }));
  const stageIndex = steps.findIndex((step) => step.stage === stage);
  return <Stepper steps={steps} currentIndex={Math.max(stageIndex, 0)} />;
}
