import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, renderOnboardedApp } from '../dev/testing/renderApp';

it('leads from Welcome through Onboarding to the catalog', async () => {
  await renderApp();
  await pressButton('Continue');
  await pressButton('Skip');
  expect(screen.getByRole('button', { name: /Name of title-1/ })).toBeVisible();
});

it('opens a title from Home', async () => {
  await renderOnboardedApp();
  await pressButton(/Name of title-1/);
  expect(screen.getByText('Synopsis of title-1')).toBeVisible();
});
