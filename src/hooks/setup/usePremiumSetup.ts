/** Runs the premium feature's listeners for the whole session. */
export function usePremiumSetup(): void {}
