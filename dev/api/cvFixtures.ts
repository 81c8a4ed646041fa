import type { Schemas } from '../../src/services/apiTypes';
import { TestApi } from './TestApi';

type Cv = Schemas['Cv'];

export function createCvFixture(overrides: Partial<Cv> = {}): Cv {
  return {
    id: 'cv-1',
    title: 'Finance CV',
    templateId: 'modern',
    language: 'en',
    identity: { fullName: 'Inès Marchal', email: 'ines@example.com' },
    sections: [{ type: 'education', items: [{ title: 'MSc Finance' }] }],
    version: 1,
    updatedAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}

/** Returns an API that lists `cvs` and accepts every write to them. */
export function createCvApi(cvs: Cv[] = [createCvFixture()]): TestApi {
  const storedCvs = new Map(cvs.map(cv => [cv.id, cv]));
  function storeCv(content: Schemas['CvContent'], id: string): Cv {
    const { title, templateId, language, identity, sections, photoUrl } =
      content;
    const version = (storedCvs.get(id)?.version ?? 0) + 1;
    const cv = createCvFixture({
      id,
      version,
      title,
      templateId,
      language,
      identity,
      sections,
      photoUrl,
    });
    storedCvs.set(id, cv);
    return cv;
  }
  return new TestApi()
    .on('get', '/cvs', () => ({ items: [...storedCvs.values()] }))
    .on('post', '/cvs', ({ body }) => storeCv(body, String(body.id)))
    .on('put', '/cvs/{id}', ({ body, params }) => storeCv(body, params.id))
    .on('delete', '/cvs/{id}', ({ params }) => {
      storedCvs.delete(params.id);
      return undefined;
    });
}
