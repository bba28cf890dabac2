import trash from '@iconify-icons/fluent/delete-24-filled';
import edit from '@iconify-icons/fluent/edit-24-filled';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet, spacing, Text } from '@/design-system';
import { useSavedImageSets } from '@/hooks/useSavedImageSets';
import { queueServerDeletion } from '@/stores/imageSets/deletions';
import type { SavedImageSet } from '@/stores/savedImageSets';

import { TitleForm } from '../TitleForm';

interface SavedSetSheetProps {
  imageSet: SavedImageSet;
  onHidden: () => void;
}

/** Opens when it mounts. Its steps share one sheet, because iOS presents one modal at a time. */
export function SavedSetSheet({ imageSet, onHidden }: SavedSetSheetProps): ReactNode {
  const { t } = useTranslation();
  const { renameImageSet, deleteImageSet } = useSavedImageSets();
  const [isOpen, setIsOpen] = useState(true);
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');
  const { id, title } = imageSet;
  const closeSheet = () => setIsOpen(false);
  const sheetTitles = {
    options: title,
    rename: t('imageSets.saved.rename'),
    delete: t('imageSets.saved.deleteTitle', { title }),
  };

  function renameSet(newTitle: string): void {
    renameImageSet(id, newTitle);
    closeSheet();
  }

  function deleteSet(): void {
    queueServerDeletion(imageSet);
    void deleteImageSet(id);
    closeSheet();
  }

  return (
    <Sheet isOpen={isOpen} title={sheetTitles[step]} onClose={closeSheet} onHidden={onHidden}>
      {step === 'options' && (
        <View style={styles.buttons}>
          <Button
            label={t('imageSets.saved.rename')}
            icon={edit}
            variant="neutral"
            onPress={() => setStep('rename')}
          />
          <Button
            label={t('imageSets.saved.delete')}
            icon={trash}
            variant="danger"
            onPress={() => setStep('delete')}
          />
        </View>
      )}
      {step === 'rename' && <TitleForm initialTitle={title} onSubmit={renameSet} />}
      {step === 'delete' && (
        <>
          <Text color="textSecondary" align="center">
            {t('imageSets.saved.deleteMessage')}
          </Text>
          <View style={styles.buttons}>
            <Button label={t('common.delete')} variant="danger" onPress={deleteSet} />
            <Button label={t('common.cancel')} variant="neutral" onPress={closeSheet} />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
