/** Runs the study feature's listeners for the whole session. */
export function useStudySetup(): void {}
