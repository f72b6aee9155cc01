import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '../store/hooks';
import { useTapShield } from '../ui/TapShield';
import { color } from '../ui/theme';
import { useReducedMotion } from '../ui/useReducedMotion';
import { RestoreScreen } from './RestoreScreen';
import { stackLayout } from './screenLayouts';

// Every screen is pushed, never presented: a native modal would cover dialogs, sheets and toasts.
export function Navigation() {
  const reducedMotion = useReducedMotion();
  const restoring = useAppSelector((state) => state.sync.restoring);
  if (restoring) return <RestoreScreen />;
  return (
    <Stack
      layout={({ state, children }) => <Shielded top={state.routes[state.index]?.key}>{children}</Shielded>}
      screenLayout={stackLayout}
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: color.page },
        animation: reducedMotion ? 'fade' : 'fade_from_bottom',
        // From iOS 26 a swipe anywhere goes back, which would fight the taste sliders.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}

function Shielded({ top, children }: { top?: string; children: ReactNode }) {
  useTapShield(top);
  return children;
}
