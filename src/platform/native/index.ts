import { LineChart } from 'react-native-gifted-charts';

import { PremiumPromotion } from '../../components/premium/PremiumPromotion';
import type { Clock } from '../clock';
import type { Platform } from '../platform';
import { readApiUrl } from './apiUrl';
import { createAudioPlayer } from './audioPlayer';
import { createAudioPreloader } from './audioPreloader';
import { BarChart } from './BarChart';
import { createBilling } from './billing';
import { createConnectivity } from './connectivity';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { createKeyValueStorage } from './keyValueStorage';
import { locale } from './locale';
import { passkeys } from './passkeys';
import { PdfView } from './PdfView';
import { createReminders } from './reminders';
import { createSecureStorage } from './secureStorage';
import { share } from './share';
import { openSocket } from './socket';

export function createNativePlatform(): Platform {
  const clock: Clock = { now: () => Date.now() };
  const keyValueStorage = createKeyValueStorage();

  return {
    apiUrl: readApiUrl(),
    clock,
    secureStorage: createSecureStorage(keyValueStorage),
    keyValueStorage,
    connectivity: createConnectivity(),
    openSocket,
    audioPlayer: createAudioPlayer(createAudioPreloader(files)),
    files,
    share,
    imagePicker,
    documentPicker,
    reminders: createReminders(clock, keyValueStorage),
    passkeys,
    locale,
    billing: createBilling(),
    PdfView,
    BarChart,
    LineChart,
    AdSlot: PremiumPromotion,
  };
}
