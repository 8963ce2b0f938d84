import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';

import { useUrgentValue } from './useUrgentValue';

function renderValues() {
  const renders = [];
  const { result } = renderHook(() => {
    const [value, setValue] = useState('');
    const [urgentValue, changeValue] = useUrgentValue(value, setValue);
    renders.push({ value, urgentValue });
    return { setValue, changeValue };
  });
  return { renders, result };
}

it('renders the urgent value before the owner has changed', () => {
  const { renders, result } = renderValues();
  act(() => result.current.changeValue('a'));
  expect(renders.slice(1)).toEqual([
    { value: '', urgentValue: 'a' },
    { value: 'a', urgentValue: 'a' },
  ]);
});

it('follows a reset by the owner', () => {
  const { renders, result } = renderValues();
  act(() => result.current.changeValue('a'));
  act(() => result.current.setValue(''));
  expect(renders.at(-1)).toEqual({ value: '', urgentValue: '' });
});
