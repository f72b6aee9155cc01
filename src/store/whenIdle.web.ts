import { InteractionManager } from 'react-native';

/** Safari has no `requestIdleCallback`. */
export const whenIdle = () =>
  new Promise<void>((resolve) => InteractionManager.runAfterInteractions(resolve));
