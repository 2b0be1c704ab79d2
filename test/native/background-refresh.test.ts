import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import {
  defineBackgroundRefresh,
  expoBackgroundRefresh,
} from '@/shared/services/background-refresh/expo-background-refresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const run = jest.fn();
defineBackgroundRefresh(run);
const [name, task] = jest.mocked(defineTask).mock.lastCall;

test('registers the defined task for once a week, and takes it away again', async () => {
  await expoBackgroundRefresh.start();
  await expoBackgroundRefresh.stop();

  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 10_080 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
});

test('tells the phone how a run went', async () => {
  run.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('No disk'));

  expect([await task(), await task()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
});
