import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../platform';
import { getPlatform } from '../../services/currentPlatform';
import { describeError } from '../../services/describeError';
import { uploadMedia } from '../../services/media';
import { createUuid } from '../../utils/uuid';

const MAX_IMAGE_BYTE_COUNT = 5 * 1024 * 1024;

export interface PhotoUpload {
  id: string;
  file: PickedFile;
  /** From 0 to 1. */
  progress: number;
  controller: AbortController;
}

interface PhotoUploads {
  uploads: PhotoUpload[];
  /** Why the last picked files were not uploaded, one line each. */
  failures: string[];
  pickPhotos(maxCount: number): Promise<void>;
  cancelUpload(upload: PhotoUpload): void;
}

/** Picks photos and uploads them as public images, one at a time so that they keep their order. */
export function usePhotoUploads(
  onUploaded: (url: string) => void,
): PhotoUploads {
  const { t } = useTranslation(['moderation', 'common']);
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [failures, setFailures] = useState<string[]>([]);
  const latest = useRef({ onUploaded, uploads });

  useEffect(() => {
    latest.current = { onUploaded, uploads };
  });
  useEffect(
    () => () =>
      latest.current.uploads.forEach(upload => upload.controller.abort()),
    [],
  );

  function addFailure({ name }: PickedFile, message: string): void {
    setFailures(current => [...current, t('photos.failed', { name, message })]);
  }

  function removeUpload(id: string): void {
    setUploads(current => current.filter(upload => upload.id !== id));
  }

  async function sendUpload({
    id,
    file,
    controller,
  }: PhotoUpload): Promise<void> {
    if ((file.byteCount ?? 0) > MAX_IMAGE_BYTE_COUNT) {
      addFailure(file, t('common:errors.imageTooLarge'));
      return;
    }
    try {
      const media = await uploadMedia(file, {
        query: { visibility: 'public' },
        signal: controller.signal,
        onProgress: progress =>
          setUploads(current =>
            current.map(upload =>
              upload.id === id ? { ...upload, progress } : upload,
            ),
          ),
      });
      latest.current.onUploaded(media.url);
    } catch (error) {
      if (!controller.signal.aborted) {
        addFailure(file, describeError(error));
      }
    }
  }

  async function pickPhotos(maxCount: number): Promise<void> {
    setFailures([]);
    let files: PickedFile[];
    try {
      files = await getPlatform().imagePicker.pickImages(maxCount);
    } catch {
      setFailures([t('photos.pickerFailed')]);
      return;
    }
    const newUploads = files.map(file => ({
      id: createUuid(),
      file,
      progress: 0,
      controller: new AbortController(),
    }));
    setUploads(current => [...current, ...newUploads]);
    for (const upload of newUploads) {
      await sendUpload(upload);
      removeUpload(upload.id);
    }
  }

  function cancelUpload(upload: PhotoUpload): void {
    upload.controller.abort();
    removeUpload(upload.id);
  }

  return { uploads, failures, pickPhotos, cancelUpload };
}
