import { useRef, useState } from 'react';

import { useIsbnSearch } from '@/api/catalog';
import type { Textbook } from '@/api/generated';
import { parseIsbn } from '@/domain/isbn';
import { playHaptic } from '@/hooks/haptics';
import { useStackNavigation } from '@/hooks/useStackNavigation';

/** Every result of a lookup except a single match, which opens the textbook. */
export type LookupOutcome =
  | { kind: 'notBookBarcode' }
  | { kind: 'notInLibrary' }
  | { kind: 'severalEditions'; textbooks: Textbook[] }
  | { kind: 'failed'; isbn: string; error: unknown };

export interface BookLookup {
  isSearching: boolean;
  outcome: LookupOutcome | null;
  /** Ignored until the previous outcome is cleared, because a scanner repeats each code. */
  lookUpCode: (code: string) => void;
  clearOutcome: () => void;
  openTextbook: (textbookId: string) => void;
}

export function useBookLookup(): BookLookup {
  const navigation = useStackNavigation();
  const search = useIsbnSearch();
  const [outcome, setOutcome] = useState<LookupOutcome | null>(null);
  // A ref, because repeated scans arrive before the next render.
  const isBusy = useRef(false);

  function openTextbook(textbookId: string): void {
    navigation.replace('Textbook', { textbookId });
  }

  function showMatches(textbooks: Textbook[]): void {
    const [firstTextbook] = textbooks;
    if (!firstTextbook) setOutcome({ kind: 'notInLibrary' });
    else if (textbooks.length > 1) setOutcome({ kind: 'severalEditions', textbooks });
    else openTextbook(firstTextbook.id);
  }

  function lookUpCode(code: string): void {
    if (isBusy.current) return;
    isBusy.current = true;
    playHaptic('tap');
    const isbn = parseIsbn(code);
    if (isbn === null) return setOutcome({ kind: 'notBookBarcode' });
    search.mutate(isbn, {
      onSuccess: showMatches,
      onError: (error) => setOutcome({ kind: 'failed', isbn, error }),
    });
  }

  function clearOutcome(): void {
    isBusy.current = false;
    setOutcome(null);
  }

  return { isSearching: search.isPending, outcome, lookUpCode, clearOutcome, openTextbook };
}
