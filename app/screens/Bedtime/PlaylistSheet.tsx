import speaker from '@iconify-icons/fluent/speaker-2-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card, Icon, ListRow, Sheet, useTheme } from '@/design-system';
import type { BedtimeSession } from '@/stores/bedtime/session';

import { StoryThumbnail } from '../Stories/StoryThumbnail';

interface PlaylistSheetProps {
  session: BedtimeSession;
  isOpen: boolean;
  onClose: () => void;
}

export function PlaylistSheet({ session, isOpen, onClose }: PlaylistSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playlist, story: currentStory } = useStore(session.store);
  const playingIcon = (
    <View accessible role="img" aria-label={t('stories.bedtime.nowPlaying')}>
      <Icon source={speaker} color={colors.recordingAccent} />
    </View>
  );
  return (
    <Sheet title={t('stories.bedtime.playlist')} isOpen={isOpen} onClose={onClose}>
      <Card isFlush>
        {playlist.map((story) => (
          <ListRow
            key={story.id}
            title={story.title}
            subtitle={story.translation}
            leading={<StoryThumbnail url={story.thumbnailUrl} width={72} />}
            trailing={story.id === currentStory.id && playingIcon}
            onPress={() => {
              session.playStory(story);
              onClose();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
