import { useLanguage } from '@/hooks/useLanguage';

/** Returns a function that picks a title in the interface language. */
export function useLocalizedTitle(): (title: string, translation: string) => string {
  const language = useLanguage();
  return (title, translation) => (language === 'zh' ? translation : title);
}
