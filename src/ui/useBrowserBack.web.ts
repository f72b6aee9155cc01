import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** The router answers the browser's Back without asking any screen, so a guarded one cancels it first. */
export function useBrowserBack(guarded: boolean, onBack: () => void) {
  const active = useIsFocused() && guarded;
  const report = useEffectEvent(onBack);
  const here = usePathname();
  useEffect(() => {
    if (!active) return;
    function intercept(event: NavigateEvent) {
      const leaves = event.navigationType === 'traverse' && new URL(event.destination.url).pathname !== here;
      if (!leaves || !event.cancelable) return;
      event.preventDefault();
      report();
    }
    window.navigation?.addEventListener('navigate', intercept);
    return () => window.navigation?.removeEventListener('navigate', intercept);
  }, [active, here]);
}
