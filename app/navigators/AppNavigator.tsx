import { DarkTheme, DefaultTheme, type InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTheme } from '@/design-system';
import { useSessionStore } from '@/stores/session';

import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigation } from './RootStack';

export function AppNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { scheme, colors } = useTheme();
  const hasChild = useSessionStore(({ childId }) => childId !== null);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <>
      <RootNavigation
        initialState={initialState}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      />
      {hasChild && <BackgroundTasks />}
    </>
  );
}
