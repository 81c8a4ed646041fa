import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openCvTab(page: Page) {
  await page.getByRole('tab', { name: 'CV' }).click();
}

export const TYPICAL_CV = {
  title: 'CV Stage finance',
  templateId: 'modern',
  language: 'fr',
  identity: {
    fullName: 'Inès Marchal',
    email: 'ines.marchal@example.com',
    headline: 'Étudiante en finance d’entreprise',
    phone: '06 39 98 42 17',
    city: 'Lyon',
    summary:
      'En master 1 de finance, je cherche un stage de six mois en analyse financière à partir de juillet 2027.',
  },
  sections: [
    {
      type: 'education',
      items: [
        {
          title: 'Master Finance',
          organization: 'Institut Valmont',
          city: 'Lyon',
          startDate: '2026',
          endDate: '2028',
          description: 'Évaluation d’entreprise, consolidation',
        },
        {
          title: 'Licence Économie et gestion, mention bien',
          organization: 'Université des Deux-Rives',
          startDate: '2023',
          endDate: '2026',
        },
      ],
    },
    {
      type: 'experience',
      items: [
        {
          title: 'Assistante contrôle de gestion',
          organization: 'Maison Brumel',
          city: 'Lyon',
          startDate: '2026-04',
          endDate: '2026-08',
          description:
            'Automatisation du reporting de 12 boutiques\nAnalyse des écarts d’un budget de 2,4 M€',
        },
        {
          title: 'Trésorière',
          organization: 'Campus Tremplin',
          startDate: '2024-09',
          isCurrent: true,
          description: 'Gestion d’un budget de 38 000 €',
        },
      ],
    },
    {
      type: 'skills',
      items: [
        { title: 'Finance', description: 'budget, reporting' },
        { title: 'Outils', description: 'Excel, Power BI, SQL' },
      ],
    },
    {
      type: 'languages',
      items: [
        { title: 'Français', level: 'native' },
        { title: 'Anglais', level: 'B1' },
        { title: 'Espagnol', level: 'A2' },
      ],
    },
    {
      type: 'interests',
      items: [{ title: 'Course à pied' }, { title: 'Photographie' }],
    },
  ],
};
