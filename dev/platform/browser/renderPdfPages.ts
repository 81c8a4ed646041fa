import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

const RENDER_SCALE = 2;

export interface PageImage {
  uri: string;
  aspectRatio: number;
}

export async function renderPdfPages(uri: string): Promise<PageImage[]> {
  const response = await fetch(uri);
  const pdf = await getDocument({ data: await response.arrayBuffer() }).promise;
  const images: PageImage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvasContext: canvas.getContext('2d')!, viewport })
      .promise;
    images.push({
      uri: canvas.toDataURL(),
      aspectRatio: viewport.width / viewport.height,
    });
  }
  await pdf.destroy();
  return images;
}
