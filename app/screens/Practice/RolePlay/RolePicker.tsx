import masks from '@iconify-icons/fluent-emoji-flat/performing-arts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, spacing, Text, type TintName } from '@/design-system';
import type { Dialogue } from '@/domain/activities';

import { ActivityIntro } from '../ActivityIntro';
import { useIsShortScreen } from '../useIsShortScreen';
import { SpeakerAvatar } from './SpeakerAvatar';

const TINTS: TintName[] = ['blue', 'coral', 'green', 'yellow'];

export interface Role {
  dialogueId: string;
  speakerName: string;
}

export function RolePicker({
  dialogues,
  onSelect,
}: {
  dialogues: Dialogue[];
  onSelect: (role: Role) => void;
}): ReactNode {
  const { t } = useTranslation();
  const avatarSize = useIsShortScreen() ? 56 : 80;
  return (
    <ActivityIntro
      image={masks}
      tint="purple"
      title={t('practice.rolePlay.choose')}
      message={t('practice.rolePlay.chooseHelp')}
    >
      {dialogues.map(({ id, speakers, lines }, dialogueIndex) => (
        <View key={id} style={styles.dialogue}>
          {dialogues.length > 1 && (
            <Text variant="label" color="textSecondary" numberOfLines={1}>
              {`${t('practice.rolePlay.dialogue', { number: dialogueIndex + 1 })} · ${lines[0]?.text}`}
            </Text>
          )}
          <View style={styles.speakers}>
            {speakers.map((speaker, index) => (
              <Card
                key={speaker.name}
                tint={TINTS[index % TINTS.length]}
                label={t('practice.rolePlay.playAs', { name: speaker.name })}
                onPress={() => onSelect({ dialogueId: id, speakerName: speaker.name })}
                style={styles.speaker}
              >
                <SpeakerAvatar speaker={speaker} size={avatarSize} />
                <Text variant="heading" align="center">
                  {speaker.name}
                </Text>
              </Card>
            ))}
          </View>
        </View>
      ))}
    </ActivityIntro>
  );
}

const styles = StyleSheet.create({
  dialogue: { gap: spacing.sm },
  speakers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  speaker: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', gap: spacing.sm },
});
