import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import type {
  DocumentPicker,
  ImagePicker,
  PickedFile,
  Platform,
  Share,
  SharedFile,
} from '../../src/platform';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import {
  createMemoryAudioPlayer,
  type MemoryAudioPlayer,
} from './memory/audioPlayer';
import { createManualClock, type ManualClock } from './memory/clock';
import {
  createManualConnectivity,
  type ManualConnectivity,
} from './memory/connectivity';
import { EmptyPdfView } from './memory/EmptyPdfView';
import { createMemoryFiles, type MemoryFiles } from './memory/files';
import {
  createMemoryReminders,
  type MemoryReminders,
} from './memory/reminders';
import { createMemorySockets, type MemorySocket } from './memory/sockets';
import { createMemoryStorage, type MemoryStorage } from './memory/storage';
import { PlaceholderAdSlot } from './PlaceholderAdSlot';
import { SvgBarChart } from './SvgBarChart';

export interface TestPlatform extends Platform {
  clock: ManualClock;
  secureStorage: MemoryStorage;
  keyValueStorage: MemoryStorage;
  connectivity: ManualConnectivity;
  /** Every socket opened so far, oldest first. */
  sockets: MemorySocket[];
  audioPlayer: MemoryAudioPlayer;
  files: MemoryFiles;
  share: Share & { sharedFiles: SharedFile[] };
  /** Each pick consumes `queuedFiles`; an empty queue is a cancellation. */
  imagePicker: ImagePicker & { queuedFiles: PickedFile[] };
  documentPicker: DocumentPicker & { queuedFiles: PickedFile[] };
  reminders: MemoryReminders;
  billing: FakeBilling;
}

/**
 * Creates an in-memory device: online, in English, at 2027-01-11 09:00 UTC.
 * To restart the app in a test, unmount it and render it with the same platform.
 */
export function createTestPlatform(
  overrides: Partial<TestPlatform> = {},
): TestPlatform {
  const connectivity = overrides.connectivity ?? createManualConnectivity();
  const sharedFiles: SharedFile[] = [];
  const queuedImages: PickedFile[] = [];
  const queuedDocuments: PickedFile[] = [];

  return {
    apiUrl: 'https://api.jalon.test',
    clock: createManualClock('2027-01-11T09:00:00Z'),
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    connectivity,
    ...createMemorySockets(),
    audioPlayer: createMemoryAudioPlayer(),
    files: createMemoryFiles(connectivity),
    share: {
      sharedFiles,
      async shareFile(file) {
        sharedFiles.push(file);
      },
    },
    imagePicker: {
      queuedFiles: queuedImages,
      pickImages: async maxCount => queuedImages.splice(0, maxCount),
    },
    documentPicker: {
      queuedFiles: queuedDocuments,
      pickDocument: async () => queuedDocuments.shift() ?? null,
    },
    reminders: createMemoryReminders(),
    passkeys: {
      isSupported: () => true,
      createCredential: async () => ({ id: 'test-credential' }),
      getCredential: async () => ({ id: 'test-credential' }),
    },
    locale: { getLanguageTags: () => ['en-GB'] },
    billing: createFakeBilling(),
    PdfView: EmptyPdfView,
    BarChart: SvgBarChart,
    LineChart,
    AdSlot: PlaceholderAdSlot,
    ...overrides,
  };
}
