import type { Schemas } from '../../src/services/apiTypes';

export function createUser(
  overrides: Partial<Schemas['User']> = {},
): Schemas['User'] {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'ines@jalon.test',
    displayName: 'Inès Marchal',
    role: 'student',
    studyLevel: 'businessSchool',
    city: 'Lyon',
    targetExam: 'TOEIC',
    language: 'en',
    emailNotifications: true,
    isProfileComplete: true,
    isPremium: false,
    streakDays: 1,
    createdAt: '2027-01-11T08:00:00Z',
    ...overrides,
  };
}

export function createHome(
  overrides: Partial<Schemas['Home']> = {},
): Schemas['Home'] {
  return {
    user: createUser(),
    activeDates: ['2027-01-11'],
    dueCardCount: 0,
    newestOffers: [],
    applicationCount: 0,
    unreadNotificationCount: 0,
    unreadMessageCount: 0,
    ...overrides,
  };
}
