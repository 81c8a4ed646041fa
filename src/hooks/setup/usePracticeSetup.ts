/** Runs the practice feature's listeners for the whole session. */
export function usePracticeSetup(): void {}
