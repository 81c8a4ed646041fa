import type { ComponentType } from 'react';
import type { LineChartPropsType } from 'react-native-gifted-charts';

import type { AdSlotProps } from './adSlot';
import type { AudioPlayer } from './audioPlayer';
import type { BarChartProps } from './barChart';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { ImagePicker } from './imagePicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { Locale } from './locale';
import type { Passkeys } from './passkeys';
import type { PdfViewProps } from './pdfView';
import type { Reminders } from './reminders';
import type { SecureStorage } from './secureStorage';
import type { Share } from './share';
import type { OpenSocket } from './socket';

/** The device capabilities that an entry point hands to `App`. */
export interface Platform {
  /** The API's absolute address, without a trailing slash. It may have a path, so append to it: `${apiUrl}/media/${id}`. */
  apiUrl: string;
  clock: Clock;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  openSocket: OpenSocket;
  audioPlayer: AudioPlayer;
  files: Files;
  share: Share;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  reminders: Reminders;
  passkeys: Passkeys;
  locale: Locale;
  billing: Billing;
  PdfView: ComponentType<PdfViewProps>;
  BarChart: ComponentType<BarChartProps>;
  LineChart: ComponentType<LineChartPropsType>;
  AdSlot: ComponentType<AdSlotProps>;
}
