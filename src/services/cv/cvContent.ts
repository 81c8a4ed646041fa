import { getLanguage } from '../../i18n';
import type { Schemas } from '../apiTypes';

export type CvContent = Schemas['CvContent'];
export type CvItem = Schemas['CvItem'];
export type CvSection = Schemas['CvSection'];
export type CvSectionType = Schemas['CvSectionType'];
export type CvTemplateId = Schemas['CvTemplateId'];

/** A CV with this phone's unsent saves applied. `editSessionId` is set while it has any. */
export type LocalCv = Schemas['Cv'] & { editSessionId?: string };

export const MAX_CV_COUNT = 20;
export const MAX_ITEM_COUNT = 50;
export const MAX_ENTRY_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 80;

const SECTION_TYPES: CvSectionType[] = [
  'education',
  'experience',
  'skills',
  'languages',
  'interests',
];

export function getCvContent({
  title,
  templateId,
  language,
  identity,
  sections,
  photoUrl,
}: CvContent): CvContent {
  return { title, templateId, language, identity, sections, photoUrl };
}

/** Returns a new CV's content, prefilled from the profile. Apprentices lead with their experience. */
export function createCvContent(
  user: Schemas['User'],
  title: string,
): CvContent {
  const firstTypes: CvSectionType[] =
    user.studyLevel === 'apprenticeship' ? ['experience'] : [];
  return {
    title,
    templateId: 'modern',
    language: getLanguage(),
    identity: {
      fullName: user.displayName,
      email: user.email,
      city: user.city || undefined,
    },
    sections: [...new Set([...firstTypes, ...SECTION_TYPES])].map(type => ({
      type,
      items: [],
    })),
  };
}

/** Returns the five sections in print order. The API lets a CV omit some. */
export function getSections(cv: CvContent): CvSection[] {
  const absentTypes = SECTION_TYPES.filter(
    type => !cv.sections.some(section => section.type === type),
  );
  return [...cv.sections, ...absentTypes.map(type => ({ type, items: [] }))];
}

export function getItems(cv: CvContent, type: CvSectionType): CvItem[] {
  return cv.sections.find(section => section.type === type)?.items ?? [];
}

export function replaceItems(
  cv: CvContent,
  type: CvSectionType,
  items: CvItem[],
): CvContent {
  return {
    ...cv,
    sections: getSections(cv).map(section =>
      section.type === type ? { type, items } : section,
    ),
  };
}

/** Replaces the item at `index`, or appends it if `index` is the item count. */
export function setItem(
  cv: CvContent,
  type: CvSectionType,
  index: number,
  item: CvItem,
): CvContent {
  const items = [...getItems(cv, type)];
  items[index] = item;
  return replaceItems(cv, type, items);
}

export function moveSection(
  cv: CvContent,
  type: CvSectionType,
  offset: -1 | 1,
): CvContent {
  const sections = getSections(cv);
  const index = sections.findIndex(section => section.type === type);
  const [moved] = sections.splice(index, 1);
  sections.splice(Math.max(index + offset, 0), 0, moved);
  return { ...cv, sections };
}

/** Puts `score` on the English entry, which it creates with `englishTitle` if there is none. */
export function importToeicEstimate(
  cv: CvContent,
  score: number,
  englishTitle: string,
): CvContent {
  const items = getItems(cv, 'languages');
  const foundIndex = items.findIndex(
    item => item.estimatedToeicScore !== undefined || isEnglish(item.title),
  );
  const index = foundIndex < 0 ? items.length : foundIndex;
  return setItem(cv, 'languages', index, {
    ...(items[index] ?? { title: englishTitle }),
    estimatedToeicScore: score,
  });
}

export function isEnglish(languageName: string): boolean {
  return /anglais|english/i.test(languageName);
}

/** Returns the section that blocks the export, if any. */
export function findMissingSection(
  cv: CvContent,
): 'identity' | 'education' | undefined {
  if (!cv.identity.fullName.trim() || !cv.identity.email) {
    return 'identity';
  }
  return getItems(cv, 'education').length === 0 ? 'education' : undefined;
}

export function isCvExportable(cv: CvContent): boolean {
  return findMissingSection(cv) === undefined;
}

/** Appends `suffix` to `title`, shortening the title to stay within its limit. */
export function addTitleSuffix(title: string, suffix: string): string {
  return `${Array.from(title)
    .slice(0, MAX_TITLE_LENGTH - suffix.length - 1)
    .join('')} ${suffix}`;
}

/** Returns `title`, numbered if one of `cvs` already has it. */
export function findUnusedTitle(title: string, cvs: CvContent[]): string {
  const usedTitles = new Set(cvs.map(cv => cv.title));
  let candidate = title;
  for (let number = 2; usedTitles.has(candidate); number += 1) {
    candidate = `${title} ${number}`;
  }
  return candidate;
}
