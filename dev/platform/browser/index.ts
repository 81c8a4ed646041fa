import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import type { Platform } from '../../../src/platform';
import { createFakeBilling, type PurchaseOutcome } from '../fakeBilling';
import { PlaceholderAdSlot } from '../PlaceholderAdSlot';
import { SvgBarChart } from '../SvgBarChart';
import { createAudioPlayer } from './audioPlayer';
import { connectivity } from './connectivity';
import { files, share } from './files';
import { passkeys } from './passkeys';
import { PdfView } from './PdfView';
import { documentPicker, imagePicker } from './pickers';
import { reminders } from './reminders';
import { openSocket } from './socket';
import { keyValueStorage, secureStorage } from './storage';
import { CLOCK_OFFSET_KEY, PURCHASE_OUTCOME_KEY } from './storageKeys';

function readPurchaseOutcome(): PurchaseOutcome {
  const outcome = localStorage.getItem(PURCHASE_OUTCOME_KEY);
  return (outcome as PurchaseOutcome | null) ?? 'success';
}

function getNow(): number {
  return Date.now() + Number(localStorage.getItem(CLOCK_OFFSET_KEY)) * 1000;
}

export function createBrowserPlatform(): Platform {
  return {
    apiUrl: `${window.location.origin}/api`,
    clock: { now: getNow },
    secureStorage,
    keyValueStorage,
    connectivity,
    openSocket,
    audioPlayer: createAudioPlayer(),
    files,
    share,
    imagePicker,
    documentPicker,
    reminders,
    passkeys,
    locale: { getLanguageTags: () => [...navigator.languages] },
    billing: createFakeBilling(readPurchaseOutcome, getNow),
    PdfView,
    BarChart: SvgBarChart,
    LineChart,
    AdSlot: PlaceholderAdSlot,
  };
}
