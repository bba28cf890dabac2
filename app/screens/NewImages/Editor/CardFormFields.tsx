import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';

import { sizes, TextField } from '@/design-system';
import type { CardFields } from '@/domain/imageSets/cards';

import { useValidationMessage } from '../useValidationMessage';

const styles = StyleSheet.create({
  text: { minHeight: 88 },
  translation: { minHeight: sizes.button },
});

// iOS scrolls the page to a focused multiline field only if the field does not scroll itself.
const MULTILINE_PROPS = { multiline: true, scrollEnabled: false };

const FIELDS: { name: keyof CardFields; inputProps: TextInputProps }[] = [
  { name: 'text', inputProps: { ...MULTILINE_PROPS, autoCapitalize: 'none', style: styles.text } },
  { name: 'translation', inputProps: { ...MULTILINE_PROPS, style: styles.translation } },
  { name: 'speaker', inputProps: { autoCapitalize: 'words', autoCorrect: false } },
];

export function CardFormFields({ control }: { control: Control<CardFields> }): ReactNode {
  const { t } = useTranslation();
  const getMessage = useValidationMessage();
  return FIELDS.map(({ name, inputProps }) => (
    <Controller
      key={name}
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...inputProps}
          ref={field.ref}
          label={t(`imageSets.editor.${name}`)}
          value={field.value}
          error={getMessage(fieldState.error)}
          onChangeText={field.onChange}
        />
      )}
    />
  ));
}
