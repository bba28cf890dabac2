import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';

import { ControlLabelsContext, ThemeProvider, ToastHost } from '@/design-system';
import { useLanguage } from '@/hooks/useLanguage';
import { i18n } from '@/i18n';
import { useSettingsStore } from '@/stores/settings';

/** Applies the language and the colour scheme. */
export function InterfaceProvider({ children }: PropsWithChildren): ReactNode {
  const language = useLanguage();
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  const { t } = useTranslation();
  const controlLabels = useMemo(
    () => ({
      back: t('common.back'),
      close: t('common.close'),
      cancel: t('common.cancel'),
      loading: t('common.loading'),
    }),
    [t],
  );

  const appearance = useSettingsStore((settings) => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeProvider scheme={scheme}>
      <SystemBars style={scheme === 'dark' ? 'light' : 'dark'} />
      <ControlLabelsContext value={controlLabels}>{children}</ControlLabelsContext>
      <ToastHost />
    </ThemeProvider>
  );
}
