import type { Card, CardSet } from '@/api/generated';
import type { LessonStage, MarkResult } from '@/domain/progress/records';

export interface PracticeItem {
  card: Card;
  /** The set that holds the card's passage and words. */
  cardSet: CardSet;
}

export interface PracticeSessionProps<Item extends PracticeItem = PracticeItem> {
  title: string;
  items: readonly Item[];
  initialIndex?: number;
  /** Sets the initial speed, mode and text visibility. The child can change each of them. */
  stage?: LessonStage;
  onMark: (item: Item, result: MarkResult) => void;
  /** Reports, in parts, the time spent listening and recording. */
  onActiveTime: (durationMs: number) => void;
  /** Requests the audio again after its render failed or could not be fetched. */
  onRetryMedia?: () => void;
  onClose: () => void;
}

/** The props of an activity that covers a whole lesson or image set, whose audio is ready. */
export interface ActivityProps {
  title: string;
  cardSet: CardSet;
  stage: LessonStage;
  onMark: (card: Card, result: MarkResult) => void;
  onActiveTime: (durationMs: number) => void;
  onClose: () => void;
}
