import type { Schemas } from '../../services/apiTypes';

export type ReportTargetType = Exclude<
  Schemas['ModerationTargetType'],
  'recruiterRequest'
>;

const FORUM_REASONS = [
  'spam',
  'harassment',
  'fraud',
  'inappropriate',
  'offTopic',
  'other',
] as const;
const LISTING_REASONS = [
  'fraud',
  'misleading',
  'discrimination',
  'unavailable',
  'other',
] as const;

export const REPORT_REASONS = {
  thread: FORUM_REASONS,
  post: FORUM_REASONS,
  offer: LISTING_REASONS,
  housing: LISTING_REASONS,
  message: ['harassment', 'fraud', 'spam', 'inappropriate', 'other'],
  question: ['wrongAnswer', 'unclear', 'brokenMedia', 'other'],
} as const satisfies Record<ReportTargetType, readonly string[]>;

export type ReportReason = (typeof REPORT_REASONS)[ReportTargetType][number];

/** The API also accepts free text as a reason. */
export function isReportReason(reason: string): reason is ReportReason {
  return Object.values(REPORT_REASONS).some(reasons =>
    reasons.some(knownReason => knownReason === reason),
  );
}
