import { createContext, type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { type ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { FadingScrollView } from '@/design-system';

/** Scrolls the enclosing `FollowingScrollView`, if there is one, to show a descendant. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

interface FollowingScrollViewProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scroll view that keeps the highlighted line of the `HighlightedText` inside it in view. */
export function FollowingScrollView({
  style,
  contentStyle,
  children,
}: PropsWithChildren<FollowingScrollViewProps>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  const reveal = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const margin = Math.max((viewportHeightRef.current - height) / 2, 0);
      scrollRef.current?.scrollTo({ y: Math.max(y - margin, 0) });
    });
  }, []);

  return (
    <FadingScrollView
      ref={scrollRef}
      nestedScrollEnabled
      style={style}
      onLayout={(event) => (viewportHeightRef.current = event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </FadingScrollView>
  );
}
