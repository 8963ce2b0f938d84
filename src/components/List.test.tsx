import { act, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useImperativeHandle, useState, createRef } from 'react';
import { Text } from 'react-native';

import { List } from './List';

const PENDING_PROMISE = new Promise(() => undefined);
const SHORT_DATA = [{ id: 'a' }];
const LONG_DATA = [{ id: 'b' }, { id: 'c' }, { id: 'd' }];

function SuspendForever() {
  return use(PENDING_PROMISE);
}

/** A render with `LONG_DATA` never commits, like a search that the next keystroke interrupts. */
function SearchResults({ ref }) {
  const [data, setData] = useState(SHORT_DATA);
  const [label, setLabel] = useState('Before');
  useImperativeHandle(ref, () => ({ setData, setLabel }));
  return (
    <Suspense>
      <List
        data={data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <Text>{`${label} ${item.id}`}</Text>}
      />
      {data === LONG_DATA && <SuspendForever />}
    </Suspense>
  );
}

it('keeps its rows after a render with other data is discarded', async () => {
  const ref = createRef();
  render(<SearchResults ref={ref} />);
  await act(async () => startTransition(() => ref.current.setData(LONG_DATA)));

  await act(async () => ref.current.setLabel('After'));

  expect(screen.getAllByText(/^After/).map(({ children }) => children[0])).toEqual(['After a']);
});
