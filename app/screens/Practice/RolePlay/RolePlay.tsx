import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MicrophoneBanner } from '@/components/MicrophoneBanner';
import { findDialogues } from '@/domain/activities';

import { PlaybackOptions } from '../PlaybackOptions';
import { PracticeFrame } from '../PracticeFrame';
import type { ActivityProps } from '../types';
import { usePracticeAudio } from '../usePracticeAudio';
import { usePracticeOptions } from '../usePracticeOptions';
import { Conversation } from './Conversation';
import { type Role, RolePicker } from './RolePicker';

/** The child picks a speaker of a dialogue, and the app reads the other lines. */
export function RolePlay({
  title,
  cardSet,
  stage,
  onActiveTime,
  onClose,
}: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const audio = usePracticeAudio(onActiveTime);
  const options = usePracticeOptions(stage);
  const dialogues = useMemo(() => findDialogues(cardSet.cards), [cardSet]);
  const [role, setRole] = useState<Role | null>(null);
  const dialogue = dialogues.find(({ id }) => id === role?.dialogueId);

  if (!role || !dialogue) {
    return (
      <PracticeFrame title={title} subtitle={t('practice.activities.rolePlay')} onClose={onClose}>
        {audio.recorder.isDenied && <MicrophoneBanner />}
        <RolePicker dialogues={dialogues} onSelect={setRole} />
        <PlaybackOptions options={options} />
      </PracticeFrame>
    );
  }
  return (
    <Conversation
      title={title}
      dialogue={dialogue}
      speakerName={role.speakerName}
      audio={audio}
      options={options}
      onChangeRole={() => setRole(null)}
      onClose={onClose}
    />
  );
}
