import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublisherTextbooks } from '@/api/catalog';
import type { Textbook } from '@/api/generated';
import { QueryState } from '@/components/QueryState';
import {
  Button,
  ChipGroup,
  EmptyState,
  ListSkeleton,
  Page,
  sizes,
  Skeleton,
} from '@/design-system';
import { useActiveChild } from '@/hooks/useActiveChild';

import { TextbookRow } from './TextbookRow';
import { useOpenNewImages } from './useOpenNewImages';

export function PublisherTextbooksScreen({
  route,
}: StaticScreenProps<{ publisherId: string; title: string }>): ReactNode {
  const navigation = useNavigation();
  const textbooks = usePublisherTextbooks(route.params.publisherId);
  return (
    <Page title={route.params.title} onBack={navigation.goBack}>
      <QueryState
        query={textbooks}
        skeleton={
          <>
            <Skeleton height={sizes.touchTarget} />
            <ListSkeleton />
          </>
        }
      >
        {(data) => <TextbooksByGrade textbooks={data} />}
      </QueryState>
    </Page>
  );
}

function TextbooksByGrade({ textbooks }: { textbooks: Textbook[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNewImages = useOpenNewImages();
  const child = useActiveChild();
  const grades = [...new Set(textbooks.map((textbook) => textbook.grade))].sort();
  const [selectedGrade, setSelectedGrade] = useState(
    grades.find((grade) => grade === child?.grade) ?? null,
  );

  if (textbooks.length === 0) {
    return (
      <EmptyState title={t('browse.noTextbooks')} message={t('browse.missingBook')}>
        <Button label={t('common.tabs.NewImages')} onPress={openNewImages} />
      </EmptyState>
    );
  }
  return (
    <>
      <ChipGroup
        label={t('browse.gradeFilter')}
        options={[
          { value: null, label: t('browse.allGrades') },
          ...grades.map((grade) => ({ value: grade, label: t('common.grade', { grade }) })),
        ]}
        value={selectedGrade}
        onChange={setSelectedGrade}
      />
      {textbooks
        .filter((textbook) => selectedGrade === null || textbook.grade === selectedGrade)
        .map((textbook) => (
          <TextbookRow
            key={textbook.id}
            textbook={textbook}
            onPress={() => navigation.navigate('Textbook', { textbookId: textbook.id })}
          />
        ))}
    </>
  );
}
