import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestPlatform,
  getCurrentRoute,
  renderScreen,
} from '../../../dev/testing';
import { PremiumPromotion } from './PremiumPromotion';

// The Help screen stands in for a practice result as the host of the placement.
jest.mock('../../screens/settings/HelpScreen', () => ({
  HelpScreen: () =>
    require('react').createElement(require('./AdPlacement').AdPlacement),
}));

function renderPlacement(user) {
  return renderScreen('Help', {
    user,
    platform: createTestPlatform({ AdSlot: PremiumPromotion }),
  });
}

test('a free user can open the paywall from the ad', async () => {
  await renderPlacement();

  fireEvent.press(screen.getByRole('button', { name: 'Discover Premium' }));

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('the ad can be dismissed', async () => {
  await renderPlacement();

  fireEvent.press(screen.getByRole('button', { name: 'Close this ad' }));

  expect(screen.queryByText('Keep going with Premium')).toBeNull();
});

test('the ad can be reported', async () => {
  await renderPlacement();

  fireEvent.press(screen.getByRole('button', { name: 'Report this ad' }));

  expect(getCurrentRoute()).toEqual({ name: 'Help', params: { topic: 'ad' } });
});

test('a Premium user sees no ad', async () => {
  await renderPlacement({ isPremium: true });

  expect(screen.queryByText('Keep going with Premium')).toBeNull();
});
