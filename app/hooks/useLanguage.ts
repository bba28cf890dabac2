import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { useLocales } from 'expo-localization';

import type { Language } from '@/i18n/resources';
import { useSettingsStore } from '@/stores/settings';

/** Returns the interface language: the setting, or else the device's. */
export function useLanguage(): Language {
  const setting = useSettingsStore((settings) => settings.language);
  const [deviceLocale] = useLocales();
  if (setting !== 'system') return setting;
  return deviceLocale.languageCode === 'zh' ? 'zh' : 'en';
}

/** Returns the date-fns locale of the interface language. */
export function useDateLocale(): Locale {
  return useLanguage() === 'zh' ? zhCN : enGB;
}
