import { backgroundTask } from './backgroundTask';

jest.mock('expo', () => ({ isRunningInExpoGo: () => true }));
jest.mock('expo-background-task', () => {
  throw new Error("Cannot find native module 'ExpoBackgroundTask'");
});
jest.mock('expo-task-manager', () => {
  throw new Error("Cannot find native module 'ExpoTaskManager'");
});

describe('in Expo Go, without the native modules', () => {
  test('defining the task does not keep the app from starting', () => {
    expect(() => backgroundTask.define(async () => {})).not.toThrow();
  });

  test.each(['register', 'unregister'])('%s resolves', async (methodName) => {
    await expect(backgroundTask[methodName]()).resolves.toBeUndefined();
  });
});
