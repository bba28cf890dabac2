import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../primitives/scale';
import { SurfaceContext } from '../surface';
import { createStylesHook } from '../theme';
import { PageBody, type PageBodyProps } from './PageBody';
import { TopBar, type TopBarProps } from './TopBar';

interface LessonFrameProps extends TopBarProps, PageBodyProps {
  /** Drawn on the accent colour, under the top bar. Its text takes the `onAccent` colour. */
  header?: ReactNode;
}

/** The wrapper of a lesson screen: an accent top over a rounded panel. */
export function LessonFrame({
  header,
  footer,
  isScrollable,
  scrollRef,
  children,
  ...topBar
}: PropsWithChildren<LessonFrameProps>): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.frame, { paddingTop: top }]}>
      {isFocused && <SystemBars style={{ statusBar: 'dark' }} />}
      <SurfaceContext value="accent">
        <View style={styles.header}>
          <TopBar {...topBar} />
          {header}
        </View>
      </SurfaceContext>
      <View style={styles.panel}>
        <PageBody footer={footer} isScrollable={isScrollable} scrollRef={scrollRef}>
          {children}
        </PageBody>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.accent },
  header: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.background,
  },
}));
