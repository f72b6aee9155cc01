import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap in a double tap, and no longer than a screen takes to come in. */
const RAISED_MS = 350;

const listeners = new Set<() => void>();
const raise = () => listeners.forEach((listener) => listener());

/** For what changes the screen under a finger: as it comes, as it goes, and whenever `showing` changes. */
export function useTapShield(showing?: string) {
  useLayoutEffect(() => {
    raise();
    return raise;
  }, [showing]);
}

/** Covers the app for a moment, so that the second half of a double tap lands on nothing. */
export function TapShield() {
  const [raisings, setRaisings] = useState(0);
  useLayoutEffect(() => {
    const listener = () => setRaisings((count) => count + 1);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
  useEffect(() => {
    if (raisings === 0) return;
    const timer = setTimeout(() => setRaisings(0), RAISED_MS);
    return () => clearTimeout(timer);
  }, [raisings]);
  // iOS leaves out a view that draws nothing, unless it is told not to.
  return raisings > 0 && <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}
