import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChildren, useCreateChild } from '@/api/children';
import { ErrorText } from '@/components/ErrorText';
import { LinkRow } from '@/components/LinkRow';
import { QueryState } from '@/components/QueryState';
import { Button, Card, Mascot, Page, radii, sizes, Skeleton, spacing, Text } from '@/design-system';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSignOut } from '@/hooks/useSignOut';
import { selectChild } from '@/stores/session';

import { ChildFormFields } from '../Children/ChildFormFields';
import { ChildRow } from '../Children/ChildRow';
import { useChildForm } from '../Children/useChildForm';
import { PasskeyOfferSheet } from './PasskeyOfferSheet';

const MASCOT_SIZE = 88;

/** Selects a child after sign-in: creates the first, takes the only one, or asks which. */
export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useChildren();
  const onlyChildId = query.data?.length === 1 ? query.data[0]?.id : undefined;
  useEffect(() => {
    if (onlyChildId) selectChild(onlyChildId);
  }, [onlyChildId]);

  if (onlyChildId)
    return (
      <Page>
        <SetupSkeleton />
      </Page>
    );
  if (query.data?.length === 0) return <FirstChildForm />;
  return (
    <Page>
      <QueryState query={query} skeleton={<SetupSkeleton />}>
        {(children) => (
          <>
            <Greeting
              title={t('account.child.chooseTitle')}
              subtitle={t('account.child.chooseSubtitle')}
            />
            <Card isFlush>
              {children.map((child) => (
                <ChildRow key={child.id} child={child} onPress={() => selectChild(child.id)} />
              ))}
            </Card>
          </>
        )}
      </QueryState>
      <OtherAccountLink />
    </Page>
  );
}

function FirstChildForm(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, createSubmitHandler } = useChildForm();
  const { mutate: createChild, isPending, error } = useCreateChild();
  return (
    <Page
      footer={
        <>
          <ErrorText message={error && getErrorMessage(error)} />
          <Button
            label={t('account.setup.submit')}
            isLoading={isPending}
            onPress={createSubmitHandler(createChild)}
          />
        </>
      }
    >
      <Greeting title={t('account.setup.title')} subtitle={t('account.setup.subtitle')} />
      <ChildFormFields control={control} />
      <OtherAccountLink />
      <PasskeyOfferSheet />
    </Page>
  );
}

function Greeting({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <View style={styles.greeting}>
      <View style={styles.greetingText}>
        <Text variant="pageTitle" maxFontSizeMultiplier={1.1} role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
      </View>
      <Mascot size={MASCOT_SIZE} />
    </View>
  );
}

/** The greeting and three rows, which become the form's fields or the children. */
function SetupSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={styles.greeting}>
        <View style={styles.skeletonLines}>
          <Skeleton width="85%" height={28} />
          <Skeleton width="60%" height={16} />
        </View>
        <Mascot size={MASCOT_SIZE} />
      </View>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.skeletonField}>
          <Skeleton width="30%" height={14} />
          <Skeleton height={sizes.button} radius={radii.tile} />
        </View>
      ))}
    </View>
  );
}

function OtherAccountLink(): ReactNode {
  const { t } = useTranslation();
  const { mutate: signOut } = useSignOut();
  return <LinkRow links={[{ label: t('account.setup.otherAccount'), onPress: signOut }]} />;
}

const styles = StyleSheet.create({
  greeting: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  greetingText: { flex: 1, gap: spacing.xs },
  skeleton: { flexGrow: 1, gap: spacing.lg },
  skeletonLines: { flex: 1, gap: spacing.md },
  skeletonField: { gap: spacing.sm },
});
