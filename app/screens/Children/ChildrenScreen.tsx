import edit from '@iconify-icons/fluent/edit-24-filled';
import personAdd from '@iconify-icons/fluent/person-add-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChildren } from '@/api/children';
import { QueryState } from '@/components/QueryState';
import {
  Button,
  Card,
  createStylesHook,
  IconButton,
  ListSkeleton,
  Page,
  spacing,
  Text,
} from '@/design-system';
import { MAX_CHILD_COUNT } from '@/domain/accountForms';
import { useParentCheck } from '@/hooks/useParentCheck';
import { selectChild, useSessionStore } from '@/stores/session';

import { ChildRow } from './ChildRow';

/** Any child may switch profiles. Adding, editing and deleting need a parent. */
export function ChildrenScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useChildren();
  const activeChildId = useSessionStore((session) => session.childId);
  const runAfterParentCheck = useParentCheck({ scope: 'visit' });
  const openEditor = (childId?: string) =>
    runAfterParentCheck(() => navigation.navigate('ChildEditor', { childId }));

  return (
    <Page title={t('account.child.chooseTitle')} onBack={navigation.goBack}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(children) => (
          <>
            <Text color="textSecondary">{t('account.child.chooseSubtitle')}</Text>
            {children.map((child) => {
              const isActive = child.id === activeChildId;
              return (
                <Card key={child.id} isFlush style={[styles.card, isActive && styles.activeCard]}>
                  <View style={styles.row}>
                    <ChildRow
                      child={child}
                      isActive={isActive}
                      trailing={false}
                      onPress={() => (isActive ? navigation.goBack() : selectChild(child.id))}
                    />
                  </View>
                  <IconButton
                    icon={edit}
                    label={t('account.child.editLabel', { nickname: child.nickname })}
                    onPress={() => openEditor(child.id)}
                  />
                </Card>
              );
            })}
            {children.length < MAX_CHILD_COUNT ? (
              <Button
                label={t('account.child.add')}
                icon={personAdd}
                variant="neutral"
                onPress={openEditor}
              />
            ) : (
              <Text variant="secondary" color="textSecondary" align="center">
                {t('account.child.limitReached', { maxCount: MAX_CHILD_COUNT })}
              </Text>
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  activeCard: { borderColor: colors.accent },
  row: { flex: 1 },
}));
