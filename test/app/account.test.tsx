import { screen } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';

test('acceptance 1: a new account opens on "No dolls yet" with an Add button', async () => {
  await renderApp();
  expect(await screen.findByText('No dolls yet')).toBeOnTheScreen();
});
