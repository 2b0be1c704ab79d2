import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useSteps } from '@/shared/ui/use-steps';

test("Android's back button retraces the visited steps, then is left to the system", () => {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => act(() => void [...listeners].some((listener) => listener()));
  const { result } = renderHook(() => useSteps(['postcode', 'street', 'number', 'time']));

  act(() => result.current.goTo('street'));
  act(() => result.current.goTo('time'));
  pressBack();
  expect(result.current).toMatchObject({ current: 'street', position: 2, count: 4 });

  pressBack();
  expect(result.current.current).toBe('postcode');
  expect(listeners.size).toBe(0);
});
