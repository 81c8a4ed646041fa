import type { Schemas } from '../../src/services/apiTypes';

export function createOffer(
  overrides: Partial<Schemas['Offer']> = {},
): Schemas['Offer'] {
  return {
    id: 'offer-1',
    recruiterId: 'recruiter-1',
    title: 'Analyste financier junior',
    profession: 'Finance',
    companyName: 'Orvelle Finance',
    city: 'Lyon',
    contractType: 'internship',
    description: 'Étude des comptes de PME sous Excel.',
    pay: '1 400 € brut par mois',
    duration: '6 mois',
    remotePolicy: 'hybrid',
    expiresOn: '2099-03-12',
    state: 'published',
    rejectionReason: '',
    isImported: false,
    createdAt: '2027-01-06T09:00:00Z',
    matchedSkills: [],
    ...overrides,
  };
}

export function createApplication(
  overrides: Partial<Schemas['Application']> = {},
): Schemas['Application'] {
  return {
    id: 'application-1',
    offerId: 'offer-1',
    userId: 'user-1',
    cvId: 'cv-1',
    cvPdfUrl: '/applications/application-1/pdf',
    message: 'Disponible en juillet.',
    status: 'sent',
    createdAt: '2027-01-06T09:00:00Z',
    updatedAt: '2027-01-06T09:00:00Z',
    offer: createOffer(),
    applicant: {
      displayName: 'Camille Nguyen',
      studyLevel: 'bachelor',
      city: 'Lyon',
    },
    ...overrides,
  };
}
