/** Only a browser has a Back button that goes around the navigator. */
export function useBrowserBack(_guarded: boolean, _onBack: () => void) {}
