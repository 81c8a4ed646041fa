import type { Page, Route } from '@playwright/test';

import { expect, test } from './support';
import { answerExamFor745, startSet } from './support/practice';

const API_PATTERN = '**/api/**';

/** Holds every API request unanswered, and returns the growing list of them. */
async function holdRequests(page: Page): Promise<Route[]> {
  const routes: Route[] = [];
  await page.route(API_PATTERN, route => {
    routes.push(route);
  });
  return routes;
}

function isHomeRequest(route: Route): boolean {
  return new URL(route.request().url()).pathname === '/api/home';
}

test('a warm start shows Home from the cache before any response', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  const exam = await answerExamFor745(accounts, student);
  await student.api.post(`/attempts/${exam.id}/submit`);
  await device.open(student);
  await expect(page.getByText('745')).toBeVisible();
  await device.setForeground(false);
  await holdRequests(page);

  await device.restart();

  await expect(page.getByText('745')).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
});

test('one request loads the whole of Home', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  await startSet(student, '5', 10);
  const routes = await holdRequests(page);
  await device.open(student);
  await expect.poll(() => routes.some(isHomeRequest)).toBe(true);

  await routes.find(isHomeRequest)!.continue();

  await expect(page.getByText('Resume', { exact: true })).toBeVisible();
  await expect(page.getByText('in a row')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'New offers' })).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  expect(routes.filter(isHomeRequest)).toHaveLength(1);
});
