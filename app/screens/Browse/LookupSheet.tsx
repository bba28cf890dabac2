import barcodeScanner from '@iconify-icons/fluent/barcode-scanner-24-filled';
import imageAdd from '@iconify-icons/fluent/image-add-24-filled';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/QueryState';
import { Button, EmptyState, Sheet } from '@/design-system';

import { TextbookRow } from './TextbookRow';
import type { BookLookup } from './useBookLookup';
import { useOpenNewImages } from './useOpenNewImages';

/** Shows a lookup's outcome. The chosen action runs once the sheet has left the screen. */
export function LookupSheet({ lookup }: { lookup: BookLookup }): ReactNode {
  const { t } = useTranslation();
  const openNewImages = useOpenNewImages();
  const [closing, setClosing] = useState<{ action?: () => void } | null>(null);
  const { outcome } = lookup;

  const closeSheet = () => setClosing({});

  function finishClosing(): void {
    setClosing(null);
    lookup.clearOutcome();
    closing?.action?.();
  }

  return (
    <Sheet
      isOpen={outcome !== null && closing === null}
      title={outcome?.kind === 'severalEditions' ? t('browse.severalEditions') : undefined}
      onClose={closeSheet}
      onHidden={finishClosing}
    >
      {outcome?.kind === 'notBookBarcode' && (
        <EmptyState
          pose="puzzled"
          title={t('browse.notBookBarcode')}
          message={t('browse.notBookBarcodeHelp')}
        >
          <Button label={t('browse.scanAgain')} icon={barcodeScanner} onPress={closeSheet} />
        </EmptyState>
      )}
      {outcome?.kind === 'notInLibrary' && (
        <EmptyState
          pose="puzzled"
          title={t('browse.notInLibrary')}
          message={t('browse.notInLibraryHelp')}
        >
          <Button
            label={t('common.tabs.NewImages')}
            icon={imageAdd}
            onPress={() => setClosing({ action: openNewImages })}
          />
          <Button label={t('browse.findAnother')} variant="text" onPress={closeSheet} />
        </EmptyState>
      )}
      {outcome?.kind === 'failed' && (
        <ErrorState
          error={outcome.error}
          onRetry={() => setClosing({ action: () => lookup.lookUpCode(outcome.isbn) })}
        />
      )}
      {outcome?.kind === 'severalEditions' &&
        outcome.textbooks.map((textbook) => (
          <TextbookRow
            key={textbook.id}
            textbook={textbook}
            onPress={() => setClosing({ action: () => lookup.openTextbook(textbook.id) })}
          />
        ))}
    </Sheet>
  );
}
