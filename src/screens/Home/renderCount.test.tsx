import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fake-server/createFakeServer';
import { buildCatalog } from '../../../dev/testing/builders';
import { confirmOption } from '../../../dev/testing/playerActions';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { List } from '../../components/List';
import { Touchable } from '../../components/Touchable';

// A component passes a new props object to its child each time it renders.
function listCardProps() {
  return screen
    .UNSAFE_getAllByType(Touchable)
    .map(({ props }) => props)
    .filter((props) => /^Name of title.*answered$/.test(props['aria-label']));
}

it('renders only the card of the answered title after a vote', async () => {
  const { openUrl } = await renderOnboardedApp();
  await openUrl('understudy://dilemma/dilemma-1');
  const previousProps = listCardProps();
  await confirmOption('dilemma-1-a');
  const renderedProps = listCardProps().filter((props) => !previousProps.includes(props));
  expect(renderedProps.map((props) => props['aria-label'])).toEqual([
    'Name of title-1, 2008, Film, 1 of 2 answered',
  ]);
});

it('does not render the list after a vote', async () => {
  const { openUrl } = await renderOnboardedApp();
  await openUrl('understudy://dilemma/dilemma-1');
  const previousProps = screen.UNSAFE_getByType(List).props;
  await confirmOption('dilemma-1-a');
  expect(screen.UNSAFE_getByType(List).props === previousProps).toBe(true);
});

it('mounts only the first cards of a large catalog', async () => {
  await renderOnboardedApp({ server: createFakeServer(buildCatalog(300, 1)) });
  expect(listCardProps().length).toBeGreaterThan(0);
  expect(listCardProps().length).toBeLessThan(100);
});
