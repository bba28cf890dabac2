import flashlight from '@iconify-icons/fluent/flashlight-24-filled';
import keyboard from '@iconify-icons/fluent/keyboard-24-filled';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';

import {
  Button,
  createStylesHook,
  IconButton,
  Page,
  radii,
  showToast,
  spacing,
  Text,
  ThemeProvider,
} from '@/design-system';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useServices } from '@/services';

import { LookupSheet } from './LookupSheet';
import { useBookLookup, type BookLookup } from './useBookLookup';

export function ScanScreen(): ReactNode {
  const lookup = useBookLookup();
  return (
    <>
      <ThemeProvider scheme="dark">
        <SystemBars style="light" />
        <Viewfinder lookup={lookup} />
      </ThemeProvider>
      <LookupSheet lookup={lookup} />
    </>
  );
}

function Viewfinder({ lookup }: { lookup: BookLookup }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { ScannerView } = useServices().barcodeScanner;
  const [isTorchOn, setIsTorchOn] = useState(false);

  const openIsbnEntry = () => navigation.replace('IsbnEntry');

  function handleCameraError(): void {
    showToast(t('browse.cameraFailed'));
    openIsbnEntry();
  }

  return (
    <Page
      title={t('browse.scanTitle')}
      onClose={navigation.goBack}
      isScrollable={false}
      actions={
        <IconButton
          icon={flashlight}
          label={t(isTorchOn ? 'browse.torchOff' : 'browse.torchOn')}
          variant={isTorchOn ? 'primary' : 'neutral'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <Button
          label={t('browse.typeIsbn')}
          icon={keyboard}
          variant="neutral"
          onPress={openIsbnEntry}
        />
      }
    >
      <View style={styles.camera}>
        <ScannerView isTorchOn={isTorchOn} onScan={lookup.lookUpCode} onError={handleCameraError} />
        <View style={styles.frame} />
        <View style={styles.guide}>
          <Text variant="row" color="onToolbar" align="center" aria-live="polite">
            {t(lookup.isSearching ? 'browse.searching' : 'browse.scanGuide')}
          </Text>
        </View>
      </View>
    </Page>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  camera: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    margin: spacing.lg,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  frame: {
    width: '100%',
    aspectRatio: 1.7,
    borderWidth: 4,
    borderRadius: radii.card,
    borderColor: colors.accent,
  },
  guide: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
}));
