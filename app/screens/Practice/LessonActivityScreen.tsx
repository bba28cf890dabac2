import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/QueryState';
import { type ActivityName, isActivityAvailable } from '@/domain/activities';
import type { DeckRef } from '@/domain/progress/deck';
import { useDeck } from '@/hooks/useDeck';
import { usePaywallOnRefusal } from '@/hooks/usePaywallOnRefusal';
import { useDeckProgress, useProgressActions } from '@/hooks/useProgress';

import { Dictation } from './Dictation/Dictation';
import { HandsFree } from './HandsFree/HandsFree';
import { ListenToAll } from './ListenToAll/ListenToAll';
import { MediaState } from './MediaState';
import { PracticeFrame } from './PracticeFrame';
import { PracticeSkeleton } from './PracticeSkeleton';
import { RolePlay } from './RolePlay/RolePlay';

const ACTIVITIES = {
  listenToAll: ListenToAll,
  handsFree: HandsFree,
  rolePlay: RolePlay,
  dictation: Dictation,
};

/** Loads a deck, and runs one activity on it once its audio is ready. */
export function LessonActivityScreen({
  route: { params },
}: StaticScreenProps<{ deck: DeckRef; activity: ActivityName }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deck, error, isFetching, refetch } = useDeck(params.deck);
  const { stage } = useDeckProgress(params.deck).lesson;
  const { markCard, addPracticeTime } = useProgressActions();
  const close = () => navigation.goBack();
  const isLocked = deck?.cardSet.mediaStatus === 'locked';
  usePaywallOnRefusal(isLocked && !isFetching, () => void refetch());

  // A content update can remove an activity's cards after its tile was shown.
  const isEmpty = deck && !isActivityAvailable(params.activity, deck.cardSet.cards);

  if (deck?.cardSet.mediaStatus === 'ready' && !isEmpty) {
    const Activity = ACTIVITIES[params.activity];
    return (
      <Activity
        title={deck.title}
        cardSet={deck.cardSet}
        stage={stage}
        onMark={(card, result) =>
          markCard(params.deck, card.id, result, { hasRecording: params.activity !== 'dictation' })
        }
        onActiveTime={addPracticeTime}
        onClose={close}
      />
    );
  }

  function renderState() {
    if (isEmpty) return <MediaState status={undefined} />;
    if (deck && !(isLocked && isFetching))
      return <MediaState status={deck.cardSet.mediaStatus} onRetry={() => void refetch()} />;
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return <PracticeSkeleton />;
  }
  return (
    <PracticeFrame title={t(`practice.activities.${params.activity}`)} onClose={close}>
      {renderState()}
    </PracticeFrame>
  );
}
