import open from '@iconify-icons/fluent/open-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, Page, Section, Text, useTheme } from '@/design-system';
import { useExternalLink } from '@/hooks/useExternalLink';

import { ART_CREDITS, MIT_LICENCE, SOFTWARE_CREDITS, type Credit } from './credits';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page title={t('me.about.licences')} onBack={navigation.goBack}>
      <CreditList title={t('me.about.art')} credits={ART_CREDITS} />
      <CreditList title={t('me.about.software')} credits={SOFTWARE_CREDITS} />
      <Section title="MIT License">
        <Text variant="secondary" color="textSecondary">
          {MIT_LICENCE}
        </Text>
      </Section>
    </Page>
  );
}

function CreditList({ title, credits }: { title: string; credits: Credit[] }): ReactNode {
  const { colors } = useTheme();
  const openLink = useExternalLink();
  return (
    <Section title={title}>
      <Card isFlush>
        {credits.map(({ name, notice, url }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={notice}
            trailing={<Icon source={open} size={20} color={colors.textSecondary} />}
            onPress={() => openLink(url)}
          />
        ))}
      </Card>
    </Section>
  );
}
