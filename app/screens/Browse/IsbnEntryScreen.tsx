import search from '@iconify-icons/fluent/search-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Page, TextField } from '@/design-system';
import { parseIsbn } from '@/domain/isbn';

import { BackCoverIllustration } from './BackCoverIllustration';
import { LookupSheet } from './LookupSheet';
import { useBookLookup } from './useBookLookup';

const MAX_TYPED_LENGTH = 32;

export function IsbnEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lookup = useBookLookup();
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function submitIsbn(): void {
    if (parseIsbn(text) === null) return setRejectedText(text);
    Keyboard.dismiss();
    lookup.lookUpCode(text);
  }

  return (
    <Page
      title={t('browse.typeIsbn')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('browse.find')}
          icon={search}
          isDisabled={text.trim() === ''}
          isLoading={lookup.isSearching}
          onPress={submitIsbn}
        />
      }
    >
      <TextField
        autoFocus
        label={t('browse.isbnLabel')}
        hint={t('browse.isbnHint')}
        error={text === rejectedText ? t('browse.isbnInvalid') : undefined}
        placeholder="978…"
        inputMode="numeric"
        maxLength={MAX_TYPED_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitIsbn}
      />
      <BackCoverIllustration />
      <LookupSheet lookup={lookup} />
    </Page>
  );
}
