import type { Schemas } from '../apiTypes';

export type Exam = Schemas['Exam'];

/** The picker's tabs for each exam, with their parts. */
export const EXAM_SECTIONS = {
  TOEIC: [
    { name: 'listening', parts: ['1', '2', '3', '4'] },
    { name: 'reading', parts: ['5', '6', '7'] },
  ],
  CFA: [
    {
      name: 'foundations',
      parts: ['ethics', 'quantitativeMethods', 'economics'],
    },
    {
      name: 'analysis',
      parts: ['financialStatementAnalysis', 'corporateIssuers', 'equity'],
    },
    {
      name: 'markets',
      parts: [
        'fixedIncome',
        'derivatives',
        'alternativeInvestments',
        'portfolioManagement',
      ],
    },
  ],
} as const;

export type ExamSection = (typeof EXAM_SECTIONS)[Exam][number];
export type Part = ExamSection['parts'][number];

function listParts(sections: readonly ExamSection[]): Part[] {
  return sections.flatMap(section => [...section.parts]);
}

/** The TOEIC parts and the CFA topics, in exam order. */
export const EXAM_PARTS: Record<Exam, Part[]> = {
  TOEIC: listParts(EXAM_SECTIONS.TOEIC),
  CFA: listParts(EXAM_SECTIONS.CFA),
};

export const SET_SIZES = [10, 20, 40];
export const DEFAULT_SET_SIZE = 20;

export const EXAM_FORMATS: Record<
  Exam,
  { questionCount: number; minutes: number }[]
> = {
  TOEIC: [
    { questionCount: 50, minutes: 30 },
    { questionCount: 200, minutes: 120 },
  ],
  CFA: [{ questionCount: 90, minutes: 135 }],
};

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'];

export function isToeicPart(part: string): boolean {
  return EXAM_PARTS.TOEIC.includes(part as Part);
}

export function isListeningPart(part: string): boolean {
  const [listening] = EXAM_SECTIONS.TOEIC;
  return listening.parts.some(candidate => candidate === part);
}

/** Reports whether the stem and options of `part` are heard, and printed only once answered. */
export function hasSpokenOptions(part: string): boolean {
  return part === '1' || part === '2';
}
