import bookOpen from '@iconify-icons/fluent/book-open-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorStatus } from '@/api/errors';
import type { Lesson, Textbook } from '@/api/generated';
import { useTextbookContents } from '@/api/library';
import { DownloadButton } from '@/components/DownloadButton';
import { ErrorState } from '@/components/QueryState';
import { Banner, Button, EmptyState, Page, showToast } from '@/design-system';
import { useActiveChild, useUpdateChild } from '@/hooks/useActiveChild';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { createLessonSource } from '@/stores/lessonDownloads';

import { CurrentTextbookCard } from './CurrentTextbookCard';
import { TableOfContents } from './TableOfContents';
import { TextbookSkeleton, TextbookSummary } from './TextbookSummary';
import { UnitSheet } from './UnitSheet';

function TextbookPage({ textbook, lessons }: { textbook: Textbook; lessons: Lesson[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const getErrorMessage = useErrorMessage();
  const child = useActiveChild();
  const updateChild = useUpdateChild();
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const isCurrent = child?.textbookId === textbook.id;
  const sources = lessons.map((lesson) => createLessonSource(lesson, { textbookId: textbook.id }));

  function selectTextbook(): void {
    updateChild.mutate(
      { textbookId: textbook.id },
      {
        onSuccess: () => setIsUnitSheetOpen(true),
        onError: (error) => showToast(getErrorMessage(error)),
      },
    );
  }

  function returnHomeAfterSelection(): void {
    if (updateChild.isSuccess) navigation.popTo('Tabs', { screen: 'Preview' });
  }

  const selectButton = (
    <Button
      label={t('lessons.textbook.use')}
      icon={checkmark}
      isLoading={updateChild.isPending}
      onPress={selectTextbook}
    />
  );

  return (
    <Page
      onBack={navigation.goBack}
      actions={lessons.length > 0 && <DownloadButton source={sources} />}
      footer={!isCurrent && lessons.length > 0 && selectButton}
    >
      <TextbookSummary textbook={textbook} />
      {isCurrent ? (
        <CurrentTextbookCard lessons={lessons} onChangeUnit={() => setIsUnitSheetOpen(true)} />
      ) : (
        <Banner
          icon={bookOpen}
          message={t(
            child?.textbookId ? 'lessons.textbook.changeHint' : 'lessons.textbook.confirmHint',
          )}
        />
      )}
      <TableOfContents lessons={lessons} isCurrentTextbook={isCurrent} />
      <UnitSheet
        lessons={lessons}
        isOpen={isUnitSheetOpen}
        onClose={() => setIsUnitSheetOpen(false)}
        onHidden={returnHomeAfterSelection}
      />
    </Page>
  );
}

export function TextbookScreen({ route }: StaticScreenProps<{ textbookId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, refetch } = useTextbookContents(route.params.textbookId);
  const isRetired = getErrorStatus(error) === 404;

  if (data && !isRetired) return <TextbookPage key={data.textbook.id} {...data} />;
  return (
    <Page onBack={navigation.goBack}>
      {isRetired && (
        <EmptyState pose="puzzled" title={t('lessons.textbook.missingTitle')}>
          <Button
            label={t('lessons.home.chooseTextbook')}
            onPress={() => navigation.navigate('TextbookPicker')}
          />
        </EmptyState>
      )}
      {error && !isRetired && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!error && <TextbookSkeleton />}
    </Page>
  );
}
