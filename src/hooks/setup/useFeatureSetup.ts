import { useEffect } from 'react';
import { resumeWriteQueues } from '../../services/writeQueue';
import { useCvSetup } from './useCvSetup';
import { usePracticeSetup } from './usePracticeSetup';
import { usePremiumSetup } from './usePremiumSetup';
import { useStudySetup } from './useStudySetup';

/** Lists what must run for the whole session, whichever screen is open. */
export function useFeatureSetup(): void {
  usePracticeSetup();
  useStudySetup();
  useCvSetup();
  usePremiumSetup();
  // Last, so that the listeners above see the outcome of every restored write.
  useEffect(resumeWriteQueues, []);
}
