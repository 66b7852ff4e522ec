import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../dev/fakes/createFakeAdapters';
import { App } from './App';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

it('explains a failed database open and starts after a retry', async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App adapters={adapters} />);
  expect(await screen.findByRole('heading', { name: 'Couldn’t open your atlas' })).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeVisible();
});
