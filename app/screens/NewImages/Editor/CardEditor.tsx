import { zodResolver } from '@hookform/resolvers/zod';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import trash from '@iconify-icons/fluent/delete-24-filled';
import merge from '@iconify-icons/fluent/merge-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorStatus } from '@/api/errors';
import type { CardInput, CreatedImageSet, ImageSet } from '@/api/generated';
import { useCardReplacement } from '@/api/imageSets';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorText } from '@/components/ErrorText';
import { Button, Card, ConfirmSheet, IconButton, ListRow, Page, Tile } from '@/design-system';
import {
  appendCardFields,
  cardFormSchema,
  createCard,
  findInsertionIndex,
  getCardFields,
  replaceCards,
  type CardFields,
} from '@/domain/imageSets/cards';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';

import { PagePhoto } from '../PagePhoto';
import { CardFormFields } from './CardFormFields';

/** Without `cardIndex`, the editor adds a card to the page. */
export type CardPosition = { pageIndex: number; cardIndex?: number };

interface CardEditorProps extends CardPosition {
  imageSet: ImageSet;
  credentials: CreatedImageSet;
}

export function CardEditor({
  imageSet,
  credentials,
  pageIndex,
  cardIndex,
}: CardEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { openPaywall } = useSubscriptionGate();
  const replacement = useCardReplacement(credentials);
  // The indexes refer to the cards as they were on opening, also if a request is repeated.
  const [cards] = useState(imageSet.cards);
  const card = cardIndex === undefined ? undefined : cards[cardIndex];
  const index = cardIndex ?? findInsertionIndex(cards, pageIndex);
  /** How many cards the form replaces: none when adding, and one more with each merge. */
  const [replacedCount, setReplacedCount] = useState(card ? 1 : 0);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const form = useForm<CardFields>({
    resolver: zodResolver(cardFormSchema),
    defaultValues: getCardFields(card),
  });
  const nextCard = card && cards[index + replacedCount];
  const page = imageSet.pages[pageIndex];
  const errorMessage = replacement.error ? getErrorMessage(replacement.error) : undefined;

  useEffect(() => {
    if (replacement.isSuccess) navigation.goBack();
  }, [replacement.isSuccess, navigation]);

  function requestAccess(refusedCards: CardInput[]): void {
    replacement.reset();
    openPaywall(() => replacement.mutate(refusedCards));
  }

  function saveCards(nextCards: CardInput[]): void {
    replacement.mutate(nextCards, {
      onError(error) {
        if (getErrorStatus(error) !== 403) return;
        // The sheet is a modal that would cover the Paywall, which opens once it is hidden.
        if (isDeleteOpen) setIsDeleteOpen(false);
        else requestAccess(nextCards);
      },
    });
  }

  function openPaywallIfRefused(): void {
    if (replacement.isError && getErrorStatus(replacement.error) === 403)
      requestAccess(replacement.variables);
  }

  const submitCard = form.handleSubmit((fields) =>
    saveCards(replaceCards(cards, index, replacedCount, [createCard(fields, pageIndex)])),
  );

  function openDeleteSheet(): void {
    if (replacement.isError) replacement.reset();
    setIsDeleteOpen(true);
  }

  function mergeCard(mergedCard: CardInput): void {
    form.reset(appendCardFields(form.getValues(), mergedCard), { keepDefaultValues: true });
    setReplacedCount(replacedCount + 1);
  }

  return (
    <Page
      title={t(card ? 'imageSets.editor.editTitle' : 'imageSets.editor.addTitle')}
      onBack={navigation.goBack}
      actions={
        card &&
        cards.length > 1 && (
          <IconButton icon={trash} label={t('imageSets.editor.delete')} onPress={openDeleteSheet} />
        )
      }
      footer={
        <>
          <ErrorText message={isDeleteOpen ? null : errorMessage} />
          <Button
            label={t('common.done')}
            icon={checkmark}
            isLoading={replacement.isPending}
            onPress={submitCard}
          />
        </>
      }
    >
      {page && <PagePhoto url={page.photoUrl} pageIndex={pageIndex} />}
      <CardFormFields control={form.control} />
      {nextCard && (
        <Card isFlush>
          <ListRow
            title={t('imageSets.editor.merge')}
            subtitle={nextCard.text}
            maxTitleLineCount={2}
            leading={<Tile icon={merge} tint="purple" />}
            trailing={false}
            onPress={() => mergeCard(nextCard)}
          />
        </Card>
      )}
      <ConfirmSheet
        isOpen={isDeleteOpen}
        isDestructive
        title={t('imageSets.editor.deleteTitle')}
        message={card?.text ?? ''}
        confirmLabel={t('common.delete')}
        isLoading={replacement.isPending}
        error={errorMessage}
        onConfirm={() => saveCards(replaceCards(cards, index, 1, []))}
        onClose={() => setIsDeleteOpen(false)}
        onHidden={openPaywallIfRefused}
      />
      <DiscardGuard
        hasUnsavedInput={form.formState.isDirty && !replacement.isSuccess}
        texts={{
          title: t('imageSets.editor.discardTitle'),
          message: t('imageSets.editor.discardMessage'),
          confirmLabel: t('imageSets.editor.discard'),
        }}
      />
    </Page>
  );
}
