import { createContext, useContext } from 'react';

import { useTheme } from './theme';

/** What a component is drawn on. */
export const SurfaceContext = createContext<'background' | 'card' | 'accent'>('background');

/** Returns the neutral fill and content colour that stand out from the enclosing surface. */
export function useNeutralColors(): { fill: string; content: string } {
  const { colors } = useTheme();
  switch (useContext(SurfaceContext)) {
    case 'background':
      return { fill: colors.surface, content: colors.textPrimary };
    case 'card':
      return { fill: colors.control, content: colors.textPrimary };
    case 'accent':
      return { fill: colors.accentControl, content: colors.onAccent };
  }
}
