import type { TFunction } from 'i18next';
import {
  getSections,
  type CvContent,
  type CvItem,
} from '../../services/cv/cvContent';

interface CvFact {
  label: string;
  /** Shown to the user. */
  text: string;
  /** Compared in place of `text`, where that does not tell two values apart. */
  key?: string;
}

function describeItem(item: CvItem, t: TFunction<'cv'>): string {
  return [
    item.title,
    item.organization,
    item.city,
    item.startDate,
    item.isCurrent ? t('item.isCurrent') : item.endDate,
    item.level === 'native' ? t('item.native') : item.level,
    item.estimatedToeicScore &&
      t('toeic.estimate', { score: item.estimatedToeicScore }),
    item.officialToeic &&
      `TOEIC ${item.officialToeic.score} (${item.officialToeic.date})`,
    item.description,
  ]
    .filter(Boolean)
    .join(' · ');
}

function listFacts(cv: CvContent, t: TFunction<'cv'>): CvFact[] {
  const sections = getSections(cv);
  const identityFields = [
    'fullName',
    'email',
    'headline',
    'phone',
    'city',
    'summary',
  ] as const;
  return [
    { label: t('actions.titleLabel'), text: cv.title },
    { label: t('editor.template'), text: t(`templates.${cv.templateId}`) },
    { label: t('actions.language'), text: t(`languages.${cv.language}`) },
    {
      label: t('photo.label'),
      text: cv.photoUrl ? t('conflict.hasPhoto') : '',
      key: cv.photoUrl,
    },
    ...identityFields.map(field => ({
      label: t(`identity.${field}`),
      text: cv.identity[field] ?? '',
    })),
    { label: t('identity.links'), text: cv.identity.links?.join('\n') ?? '' },
    {
      label: t('conflict.order'),
      text: sections.map(({ type }) => t(`sections.${type}`)).join(', '),
    },
    ...sections.flatMap(({ type, items }) =>
      items.map(item => ({
        label: t(`sections.${type}`),
        text: describeItem(item, t),
      })),
    ),
  ];
}

function getFactKey({ label, text, key = text }: CvFact): string {
  return `${label}\n${key}`;
}

/** Returns the fields and entries of `cv` that `otherCv` does not have in the same form. */
export function listCvDifferences(
  cv: CvContent,
  otherCv: CvContent | undefined,
  t: TFunction<'cv'>,
): CvFact[] {
  if (!otherCv) {
    return listFacts(cv, t).filter(({ text }) => text !== '');
  }
  const otherKeys = new Set(listFacts(otherCv, t).map(getFactKey));
  return listFacts(cv, t).filter(fact => !otherKeys.has(getFactKey(fact)));
}
