/** Resolves once no tap or drawing is waiting. */
export const whenIdle = () => new Promise((resolve) => requestIdleCallback(resolve));
