/** The accounts that the dev server seeds. They sign in with a code from the dev inbox. */
export const testLogins = {
  student: 'student@jalon.test',
  premium: 'premium@jalon.test',
  recruiter: 'recruiter@jalon.test',
  editor: 'editor@jalon.test',
} as const;

export type TestLogin = keyof typeof testLogins;
