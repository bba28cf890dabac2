import open from '@iconify-icons/fluent/open-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, Page, Section, Sheet, Text, useTheme } from '@/design-system';
import { useExternalLink } from '@/hooks/useExternalLink';

import { ART_CREDITS, NATIVE_LIBRARY_CREDITS, type Credit } from './credits';
import licences from './licences.json';

/** A licence's full text, and the names that it is listed under. */
interface Licence {
  names: string[];
  text: string;
}

const APACHE_LICENCE: Licence = { names: ['Apache License 2.0'], text: licences.apacheText };

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page title={t('me.about.licences')} onBack={navigation.goBack}>
      <Section title={t('me.about.art')}>
        <CreditList credits={ART_CREDITS} />
      </Section>
      <Section title={t('me.about.software')}>
        <LicenceList items={licences.packages} />
      </Section>
      <Section title={t('me.about.nativeLibraries')}>
        <CreditList credits={NATIVE_LIBRARY_CREDITS} />
        <LicenceList items={[APACHE_LICENCE]} />
      </Section>
    </Page>
  );
}

function LicenceList({ items }: { items: Licence[] }): ReactNode {
  const [selected, setSelected] = useState<Licence>();
  const [isOpen, setIsOpen] = useState(false);

  function showLicence(licence: Licence): void {
    setSelected(licence);
    setIsOpen(true);
  }

  return (
    <Card isFlush>
      {items.map((licence, index) => (
        <ListRow
          key={index}
          title={licence.names.join(', ')}
          maxTitleLineCount={2}
          onPress={() => showLicence(licence)}
        />
      ))}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text variant="row" role="heading">
          {selected?.names.join(', ')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {selected?.text}
        </Text>
      </Sheet>
    </Card>
  );
}

function CreditList({ credits }: { credits: Credit[] }): ReactNode {
  const { colors } = useTheme();
  const openLink = useExternalLink();
  return (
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
  );
}
