import { useKeepAwake } from 'expo-keep-awake';
import type { PropsWithChildren, ReactNode } from 'react';

import { LessonFrame, SegmentedProgress } from '@/design-system';

export interface PracticeFrameProps {
  title: string;
  subtitle?: string;
  progress?: { value: number; total: number };
  onClose: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
  isScrollable?: boolean;
}

/** The frame of every practice screen. It keeps the screen awake. */
export function PracticeFrame({
  progress,
  ...frameProps
}: PropsWithChildren<PracticeFrameProps>): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = frameProps.subtitle ?? frameProps.title;
  return (
    <LessonFrame
      {...frameProps}
      header={progress && <SegmentedProgress {...progress} label={label} />}
    />
  );
}
