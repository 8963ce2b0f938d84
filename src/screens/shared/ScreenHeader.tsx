import type { ComponentProps } from 'react';

import { Header } from '../../components/Header';
import { useStackNavigation } from '../../navigation/useStackNavigation';

/** A header whose back button pops the stack. */
export function ScreenHeader(props: Omit<ComponentProps<typeof Header>, 'onBack'>) {
  const navigation = useStackNavigation();
  return <Header onBack={() => navigation.goBack()} {...props} />;
}
