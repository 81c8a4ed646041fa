import type { components } from '../../src/services/generated/schema';
import type { Account, Accounts } from './accounts';

type Schemas = components['schemas'];

export async function sendDecision(
  accounts: Accounts,
  targetType: 'offer' | 'recruiterRequest',
  targetId: string,
  decision: 'publish' | 'reject' = 'publish',
): Promise<void> {
  const editor = await accounts.signIn('editor');
  const reason =
    decision === 'reject'
      ? 'Ce SIRET appartient à une autre entreprise.'
      : undefined;
  await editor.api.post('/moderation/decisions', {
    targetType,
    targetId,
    decision,
    reason,
  });
}

/** Publishes an internship in Lyon for a new recruiter. */
export async function publishOffer(
  accounts: Accounts,
  overrides: Partial<Schemas['OfferInput']> & { title: string },
): Promise<{ recruiter: Account; offer: Schemas['Offer'] }> {
  const recruiter = await accounts.signUp({
    role: 'recruiter',
    displayName: 'Paul Garnier',
  });
  const offer = await recruiter.api.post('/offers', {
    profession: 'Finance',
    companyName: 'Cabinet Lestrade',
    city: 'Lyon',
    contractType: 'internship',
    description: 'Étude des comptes de PME sous Excel.',
    ...overrides,
  });
  await sendDecision(accounts, 'offer', offer.id);
  return { recruiter, offer };
}

export function createCompleteCv(student: Account): Promise<Schemas['Cv']> {
  return student.api.post('/cvs', {
    title: 'CV Job étudiant',
    templateId: 'classic',
    language: 'fr',
    identity: { fullName: student.user.displayName, email: student.user.email },
    sections: [{ type: 'education', items: [{ title: 'Master Finance' }] }],
  });
}
