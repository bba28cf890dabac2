import type { PropsWithChildren, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildAvatar } from '@/components/ChildAvatar';
import {
  createStylesHook,
  radii,
  sizes,
  spacing,
  Text,
  TextField,
  Touchable,
} from '@/design-system';
import { AVATARS, GRADES, MAX_NICKNAME_LENGTH, type ChildFields } from '@/domain/accountForms';

const SELECTION_BORDER_WIDTH = 3;

export function ChildFormFields({ control }: { control: Control<ChildFields> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nickname = useController({ control, name: 'nickname' });
  const { ref: nicknameRef } = nickname.field;
  const grade = useController({ control, name: 'grade' });
  const avatar = useController({ control, name: 'avatar' });
  const nicknameError = t('account.child.invalidNickname', { maxLength: MAX_NICKNAME_LENGTH });

  return (
    <>
      <TextField
        ref={nicknameRef}
        label={t('account.child.nickname')}
        value={nickname.field.value}
        error={nickname.fieldState.error && nicknameError}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={nickname.field.onChange}
      />
      <ChoiceGroup
        label={t('account.child.grade')}
        error={grade.fieldState.error && t('account.child.missingGrade')}
      >
        {GRADES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === grade.field.value}
            onPress={() => grade.field.onChange(value)}
            style={[styles.grade, value === grade.field.value && styles.selectedGrade]}
          >
            <Text variant="row" color={value === grade.field.value ? 'onAccent' : 'textPrimary'}>
              {t('common.grade', { grade: value })}
            </Text>
          </Touchable>
        ))}
      </ChoiceGroup>
      <ChoiceGroup label={t('account.child.avatar')}>
        {AVATARS.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t(`account.avatars.${value}`)}
            aria-checked={value === avatar.field.value}
            onPress={() => avatar.field.onChange(value)}
            style={styles.avatarCell}
          >
            <View style={[styles.avatar, value === avatar.field.value && styles.selectedAvatar]}>
              <ChildAvatar avatar={value} size={sizes.button} />
            </View>
          </Touchable>
        ))}
      </ChoiceGroup>
    </>
  );
}

function ChoiceGroup({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {children}
      </View>
      {error ? (
        <Text role="alert" variant="secondary" color="dangerText">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: spacing.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  grade: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selectedGrade: { backgroundColor: colors.accent },
  avatarCell: { flexBasis: '22%', flexGrow: 1, alignItems: 'center' },
  avatar: {
    padding: 2,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.full,
  },
  selectedAvatar: { borderColor: colors.accent },
}));
