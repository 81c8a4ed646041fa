/** Runs the CV feature's listeners for the whole session. */
export function useCvSetup(): void {}
