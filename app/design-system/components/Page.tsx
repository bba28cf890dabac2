import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../primitives/scale';
import { createStylesHook } from '../theme';
import { PageBody, type PageBodyProps } from './PageBody';
import { Text } from './Text';
import { TopBar, type TopBarProps } from './TopBar';

/**
 * The wrapper of a screen: safe areas, keyboard, gutter, scrolling and footer. With `onBack` or
 * `onClose` the title is in a fixed top bar; without, it is a large title that scrolls.
 */
export function Page({
  footer,
  isScrollable = true,
  scrollRef,
  children,
  ...header
}: PropsWithChildren<TopBarProps & PageBodyProps>): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hasTopBar = Boolean(header.onBack ?? header.onClose);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      {hasTopBar && (
        <View style={styles.topBar}>
          <TopBar {...header} />
        </View>
      )}
      <PageBody footer={footer} isScrollable={isScrollable} scrollRef={scrollRef}>
        {!hasTopBar && header.title ? <LargeTitle {...header} title={header.title} /> : null}
        {children}
      </PageBody>
    </KeyboardAvoidingView>
  );
}

/** The title of a tab. A tab that scrolls its own list puts it in the list's header. */
export function LargeTitle({
  title,
  subtitle,
  actions,
}: Pick<TopBarProps, 'subtitle' | 'actions'> & { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="tabTitle" role="heading" maxFontSizeMultiplier={1.15} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  topBar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
