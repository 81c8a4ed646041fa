import type { StoredFile } from '../../platform';
import { buildPath } from '../api';
import { hasErrorCode } from '../apiError';
import { downloadPrivateFile } from '../privateFiles';
import { flushCvSaves } from './cvWrites';

export interface CvPdf extends StoredFile {
  /** The characters that the PDF leaves out because no font covers them. */
  omittedCharacters?: string;
}

/** Sends the unsent saves, then downloads the PDF that the server draws from them. */
export async function downloadCvPdf(
  cvId: string,
  fileName: string,
  signal?: AbortSignal,
): Promise<CvPdf> {
  await flushCvSaves(cvId);
  const path = buildPath('/cvs/{id}/pdf', { id: cvId });
  try {
    return await downloadPrivateFile({ path, fileName }, signal);
  } catch (error) {
    if (!hasErrorCode(error, 'cvUnsupportedCharacters')) {
      throw error;
    }
    const file = await downloadPrivateFile(
      { path: `${path}?omitUnsupportedCharacters=true`, fileName },
      signal,
    );
    return {
      ...file,
      omittedCharacters: String(error.problem.parameters?.characters),
    };
  }
}
