import type {
  DocumentKind,
  DocumentPicker,
  ImagePicker,
  PickedFile,
} from '../../../src/platform';

const acceptedExtensions: Record<DocumentKind, string> = {
  table: '.csv,.tsv,.txt,.xlsx',
  audio: '.mp3,.m4a',
};

function pickFiles(accept: string, maxCount: number): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.multiple = maxCount > 1;
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].slice(0, maxCount).map(file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          mimeType: file.type,
          byteCount: file.size,
        })),
      );
    input.click();
  });
}

export const imagePicker: ImagePicker = {
  pickImages: maxCount => pickFiles('image/jpeg,image/png', maxCount),
};

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    const [file] = await pickFiles(acceptedExtensions[kind], 1);
    return file ?? null;
  },
};
