import history from '@iconify-icons/fluent/history-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import { format, isToday } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, IconButton, ListRow, Sheet, Text, Tile } from '@/design-system';
import { formatSeconds, type Recording } from '@/domain/recording';
import { useDateLocale } from '@/hooks/useLanguage';

interface RecordingHistoryProps {
  recordings: readonly Recording[];
  isDisabled?: boolean;
  onSelect: (recording: Recording) => void;
}

/** A button that lists the kept recordings of the current unit. */
export function RecordingHistory({
  recordings,
  isDisabled,
  onSelect,
}: RecordingHistoryProps): ReactNode {
  const { t } = useTranslation();
  const locale = useDateLocale();
  const [isOpen, setIsOpen] = useState(false);
  const formatTime = (time: number) => format(time, isToday(time) ? 'HH:mm' : 'MMM do', { locale });
  if (recordings.length === 0) return null;

  return (
    <>
      <IconButton
        icon={history}
        label={t('practice.history.open', { count: recordings.length })}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('practice.history.title')}>
        <Card isFlush>
          {recordings.map((recording) => (
            <ListRow
              key={recording.id}
              title={formatTime(recording.createdAt)}
              subtitle={t('practice.seconds', {
                seconds: formatSeconds(recording.segments[0]?.durationMs ?? 0),
              })}
              leading={<Tile icon={play} tint="purple" />}
              trailing={
                recording.result && (
                  <Badge
                    label={t(`practice.${recording.result}`)}
                    tint={recording.result === 'checked' ? 'green' : 'yellow'}
                  />
                )
              }
              onPress={() => {
                setIsOpen(false);
                onSelect(recording);
              }}
            />
          ))}
        </Card>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('practice.history.help')}
        </Text>
      </Sheet>
    </>
  );
}
