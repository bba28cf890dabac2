import books from '@iconify-icons/fluent-emoji-flat/books';
import info from '@iconify-icons/fluent/info-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImageSet } from '@/api/generated';
import { Banner } from '@/design-system';

/** Says that the library has this lesson, and names the pages that gave no cards. */
export function PreviewNotices({
  imageSet: { libraryMatch, pages },
}: {
  imageSet: ImageSet;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const pageNotes = (['blank', 'failed'] as const).flatMap((status) => {
    const numbers = pages.flatMap((page, index) => (page.status === status ? [index + 1] : []));
    if (numbers.length === 0) return [];
    return t(`imageSets.preview.${status}Pages`, {
      count: numbers.length,
      numbers: numbers.join(t('imageSets.preview.listSeparator')),
    });
  });

  return (
    <>
      {libraryMatch && (
        <Banner
          tint="blue"
          icon={books}
          title={t('imageSets.preview.matchTitle')}
          message={t('imageSets.preview.matchMessage', {
            lesson: libraryMatch.lessonTitle,
            textbook: libraryMatch.textbookTitle,
          })}
          action={{
            label: t('imageSets.preview.matchAction'),
            onPress: () =>
              navigation.navigate('Lesson', {
                deck: { kind: 'lesson', id: libraryMatch.lessonId },
              }),
          }}
        />
      )}
      {pageNotes.length > 0 && <Banner icon={info} message={pageNotes.join(' ')} />}
    </>
  );
}
