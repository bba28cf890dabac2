import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Page, Text } from '@/design-system';

export type LegalDocument = 'privacy' | 'terms';

export function LegalScreen({ route }: StaticScreenProps<{ document: LegalDocument }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { document } = route.params;
  const sections = Object.values(t(`legal.${document}.sections`, { returnObjects: true }));
  return (
    <Page title={t(`legal.${document}.title`)} onBack={navigation.goBack}>
      {sections.map(({ title, body }) => (
        <Card key={title}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </Card>
      ))}
    </Page>
  );
}
