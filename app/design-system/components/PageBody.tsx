import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useBottomInset, useBottomPadding } from '../insets';
import { spacing } from '../primitives/scale';
import { FadingScrollView } from './FadingScrollView';

export interface PageBodyProps {
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * Pass `false` when a child scrolls itself. The child then supplies the gutter, and the bottom
   * padding from `useBottomPadding`.
   */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The content and the footer of a `Page` or a `LessonFrame`. */
export function PageBody({
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: PropsWithChildren<PageBodyProps>): ReactNode {
  const bottomInset = useBottomInset();
  const bottomPadding = useBottomPadding();
  return (
    <>
      {isScrollable ? (
        <FadingScrollView
          ref={scrollRef}
          hasBottomFade={Boolean(footer)}
          style={styles.fill}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.lg : bottomPadding },
          ]}
        >
          {children}
        </FadingScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
