import type { PickedFile } from './files';

export interface ImagePicker {
  /** Opens the photo library. Returns at most `maxCount` JPEG or PNG images, and none on cancellation. */
  pickImages(maxCount: number): Promise<PickedFile[]>;
}
