import type { IconSource } from '@/design-system';

/** The character 中, for translation toggles. Fluent's translate icon shows a Japanese character. */
export const chineseIcon: IconSource = {
  width: 24,
  height: 24,
  body: '<path d="M4.5 7.5h15v8h-15zM12 3v18" fill="none" stroke="currentColor" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>',
};
