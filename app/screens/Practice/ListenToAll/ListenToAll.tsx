import next from '@iconify-icons/fluent/next-24-filled';
import pause from '@iconify-icons/fluent/pause-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import previous from '@iconify-icons/fluent/previous-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, Text } from '@/design-system';
import { getCardUnit } from '@/domain/practiceUnits';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import { useWordHighlight } from '@/hooks/useWordHighlight';

import { PlaybackErrorBanner } from '../PlaybackErrorBanner';
import { PlaybackOptions } from '../PlaybackOptions';
import { PracticeFrame } from '../PracticeFrame';
import { Toolbar, ToolbarButton, ToolbarMainButton } from '../Toolbar';
import type { ActivityProps } from '../types';
import { UnitCard } from '../UnitCard';
import { usePracticeAudio } from '../usePracticeAudio';
import { usePracticeOptions } from '../usePracticeOptions';
import { usePlaylist } from './usePlaylist';

/** Plays a whole lesson once, three times or in a loop, also with the screen locked. */
export function ListenToAll({
  title,
  cardSet: { cards },
  stage,
  onActiveTime,
  onClose,
}: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const audio = usePracticeAudio(onActiveTime);
  const options = usePracticeOptions(stage);
  const [roundCount, setRoundCount] = useState(1);
  const { index, round, skipTo } = usePlaylist({ title, cards, roundCount, audio, options });
  const { modelPlayer: player } = audio;
  const card = cards[index];
  const highlight = useWordHighlight(player, card?.audio?.[options.voice].timings);
  const isPlaying = usePlaybackStatus(player, (status) => status.isPlaying);

  const cardCount = t('practice.cardCount', { number: index + 1, total: cards.length });
  return (
    <PracticeFrame
      title={title}
      subtitle={
        roundCount > 1
          ? `${cardCount} · ${t('practice.listenToAll.round', { number: round + 1 })}`
          : cardCount
      }
      progress={{ value: index + 1, total: cards.length }}
      onClose={onClose}
      footer={
        <Toolbar>
          <ToolbarButton
            label={t('practice.previous')}
            icon={previous}
            isDisabled={index === 0}
            onPress={() => skipTo(index - 1)}
          />
          <ToolbarButton
            label={t('practice.next')}
            icon={next}
            isDisabled={index === cards.length - 1}
            onPress={() => skipTo(index + 1)}
          />
          <ToolbarMainButton
            label={t(isPlaying ? 'practice.pause' : 'practice.play')}
            icon={isPlaying ? pause : play}
            onPress={() => (isPlaying ? player.pause() : player.play())}
          />
        </Toolbar>
      }
    >
      <SegmentedControl
        label={t('practice.listenToAll.repeat.label')}
        options={[
          { value: 1, label: t('practice.listenToAll.repeat.once') },
          { value: 3, label: t('practice.listenToAll.repeat.threeTimes') },
          { value: Infinity, label: t('practice.listenToAll.repeat.loop') },
        ]}
        value={roundCount}
        onChange={setRoundCount}
      />
      <PlaybackErrorBanner source={player} />
      {card && <UnitCard unit={getCardUnit(card)} highlight={highlight} />}
      <PlaybackOptions options={options} />
      <Text variant="secondary" color="textSecondary" align="center">
        {t('practice.listenToAll.help')}
      </Text>
    </PracticeFrame>
  );
}
