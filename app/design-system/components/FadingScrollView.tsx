import chevronDown from '@iconify-icons/fluent/chevron-down-24-filled';
import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useIsKeyboardVisible } from '../keyboard';
import { spacing } from '../primitives/scale';
import { SurfaceContext } from '../surface';
import { useTheme } from '../theme';
import { EdgeFade } from './EdgeFade';
import { Icon } from './Icon';

/** An overflow up to this height hides only padding. */
const OVERFLOW_TOLERANCE = spacing.lg;

interface FadingScrollViewProps extends Omit<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> {
  ref?: Ref<ScrollView>;
  /** Pass `false` where the content runs off the screen, which shows that it scrolls. */
  hasBottomFade?: boolean;
}

/** A vertical scroll view that fades at each edge with content beyond it. */
export function FadingScrollView({
  hasBottomFade = true,
  style,
  onLayout,
  ...props
}: FadingScrollViewProps): ReactNode {
  const { colors } = useTheme();
  const color = useContext(SurfaceContext) === 'card' ? colors.surface : colors.background;
  // The system scrolls the caret to the very edge, where the fade would cover it.
  const isKeyboardVisible = useIsKeyboardVisible();
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setHasContentAbove(offset > 0);
    setHasContentBelow(
      viewportHeight > 0 && contentHeight - offset - viewportHeight > OVERFLOW_TOLERANCE,
    );
  }

  return (
    <View style={[styles.container, style]}>
      <ScrollView
        {...props}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onLayout={(event) => {
          updateMetrics({ viewportHeight: event.nativeEvent.layout.height });
          onLayout?.(event);
        }}
      />
      {hasContentAbove && <EdgeFade edge="top" color={color} height={spacing.lg} />}
      {hasBottomFade && hasContentBelow && !isKeyboardVisible && (
        <EdgeFade edge="bottom" color={color} height={spacing.xxl}>
          <Icon source={chevronDown} size={16} color={colors.textSecondary} />
        </EdgeFade>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, flexShrink: 1 } });
