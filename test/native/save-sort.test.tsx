import { fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { SaveSortButton } from '@/features/save-sort';
import { saveSort, useRewardsStore } from '@/shared/stores/rewards';

import { lipsticks } from '../support/sorts';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

it('saves a double tap once, speaks what it earned and gives an unlock one haptic', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await Promise.all(lipsticks(4).map(saveSort));
  render(
    <SaveSortButton
      itemName="Mascara"
      streamId="residual"
      category="cosmetics"
      confidence={1}
      source="search"
    />,
  );

  const button = screen.getByRole('button', { name: 'I sorted it' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('New badge', {}, { timeout: 60_000 });

  expect(useRewardsStore.getState()).toMatchObject({ points: 70, recordCount: 5 });
  expect(announce).toHaveBeenCalledWith('+10 points. Saved in your history. Cosmetics: 5 of 5');
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});
