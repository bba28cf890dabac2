import documentText from '@iconify-icons/fluent/document-text-24-filled';
import heart from '@iconify-icons/fluent/heart-24-filled';
import shieldCheckmark from '@iconify-icons/fluent/shield-checkmark-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MeadowScene } from '@/components/MeadowScene';
import { Card, ListRow, Page, spacing, Text, Tile } from '@/design-system';

import { APP_VERSION } from './appVersion';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page title={t('me.about.title')} onBack={navigation.goBack}>
      <MeadowScene heightShare={0.22} />
      <View style={styles.introduction}>
        <Text variant="pageTitle">{t('common.appName')}</Text>
        <Text variant="label" color="textSecondary">
          {t('me.about.version', { version: APP_VERSION })}
        </Text>
        <Text color="textSecondary" align="center">
          {t('me.about.description')}
        </Text>
      </View>
      <Card isFlush>
        <ListRow
          title={t('legal.privacy.title')}
          leading={<Tile icon={shieldCheckmark} tint="green" />}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          title={t('legal.terms.title')}
          leading={<Tile icon={documentText} tint="blue" />}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          title={t('me.about.licences')}
          leading={<Tile icon={heart} tint="coral" />}
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ introduction: { alignItems: 'center', gap: spacing.xs } });
