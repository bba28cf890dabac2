import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardSet, Clip, Token, Word } from '@/api/generated';
import { chineseIcon } from '@/components/chineseIcon';
import { SpellSheet } from '@/components/SpellSheet';
import { IconButton, spacing } from '@/design-system';
import { findWord, type PracticeUnit } from '@/domain/practiceUnits';
import type { MarkResult } from '@/domain/progress/records';
import { playHaptic } from '@/hooks/haptics';
import { updateSettings } from '@/stores/settings';

import { CompareView } from './Compare/CompareView';
import { ListenView } from './ListenView';
import type { PracticeFrameProps } from './PracticeFrame';
import { RecordingHistory } from './RecordingHistory';
import { useAttempts } from './useAttempts';
import { useModelClip } from './useModelClip';
import type { PracticeAudio } from './usePracticeAudio';
import type { PracticeCursor } from './usePracticeCursor';
import type { PracticeOptions } from './usePracticeOptions';

interface UnitPracticeProps {
  frame: PracticeFrameProps;
  unit: PracticeUnit;
  clip: Clip;
  cardSet: CardSet;
  audio: PracticeAudio;
  cursor: PracticeCursor;
  options: PracticeOptions;
}

/** Listen, speak, compare and check for one unit. Key it by the unit's id. */
export function UnitPractice({
  frame,
  unit,
  clip,
  cardSet,
  audio,
  cursor,
  options,
}: UnitPracticeProps): ReactNode {
  const { t } = useTranslation();
  const { modelPlayer, recorder } = audio;
  const attempts = useAttempts(unit, recorder);
  const [spelledWord, setSpelledWord] = useState<Word | null>(null);
  const [hasListened, setHasListened] = useState(false);
  // Playing the model would give away a text that the child is to recite.
  const shouldAutoPlay = options.visibility === 'full';
  const togglePlayback = useModelClip(audio, clip, options.rate, shouldAutoPlay);

  useEffect(
    () => modelPlayer.subscribe(({ didFinish }) => didFinish && setHasListened(true)),
    [modelPlayer],
  );

  function rewindModel() {
    modelPlayer.pause();
    modelPlayer.seekTo(0);
  }

  function record() {
    rewindModel();
    attempts.record();
  }

  function mark(result: MarkResult) {
    playHaptic(result === 'checked' ? 'success' : 'tap');
    rewindModel();
    setHasListened(false);
    attempts.mark(result);
    cursor.mark(result);
  }

  const { isTranslationShown } = options;
  const actions = (
    <View style={styles.actions}>
      <RecordingHistory
        recordings={attempts.recordings}
        isDisabled={recorder.state !== 'idle'}
        onSelect={attempts.open}
      />
      {(unit.translation ?? unit.glosses) && (
        <IconButton
          icon={chineseIcon}
          label={t(isTranslationShown ? 'practice.hideTranslation' : 'practice.showTranslation')}
          onPress={() => updateSettings({ isTranslationShown: !isTranslationShown })}
        />
      )}
    </View>
  );
  const viewProps = {
    frame: { ...frame, actions },
    unit,
    clip,
    audio,
    options,
    onRecord: record,
    onSpell: (token: Token) => setSpelledWord(findWord(cardSet, token)),
  };
  const segment = attempts.attempt?.segments[0];

  return (
    <>
      {segment ? (
        <CompareView
          {...viewProps}
          key={segment.fileName}
          segment={segment}
          previousSegment={attempts.previousAttempt?.segments[0]}
          onMark={attempts.attempt?.result ? null : mark}
          onBack={() => attempts.open(null)}
        />
      ) : (
        <ListenView
          {...viewProps}
          cursor={cursor}
          hasListened={hasListened}
          onTogglePlayback={togglePlayback}
        />
      )}
      <SpellSheet word={spelledWord} onClose={() => setSpelledWord(null)} />
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.xs } });
