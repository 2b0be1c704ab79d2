import { readdirSync } from 'node:fs';
import { resolve, sep } from 'node:path';

import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { createFiles } from './files';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { installPhoneRuntime } from './runtime';
import { createTasks } from './tasks';
import { expo } from '../../../app.json';

const FIXED_MODULES = {
  ExponentConstants: { manifest: expo, executionEnvironment: 'bare' },
  ExpoLinking: { getLinkingURL: () => null },
};

let running;

function mockNativeModules(expoModules, networking) {
  const core = require('expo-modules-core');
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const presetMock = core[lookUp];
    core[lookUp] = (name) => expoModules[name] ?? presetMock(name);
  }
  // An installed app: no Expo Go around it, and no bundler behind it.
  delete core.NativeModulesProxy.ExpoGo;
  const { DevSettings, SourceCode } = require('react-native').NativeModules;
  SourceCode.getConstants = () => ({ scriptURL: 'file:///main.jsbundle' });
  Object.assign(DevSettings, { addListener() {}, removeListeners() {} });
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('react-native-maps', () => ({}));
  jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({
    __esModule: true,
    default: networking,
  }));
}

/** Metro lists the routes and compiles the stylesheet; Jest does neither. */
function standInForBundler() {
  const keys = () =>
    readdirSync('app', { recursive: true })
      .filter((file) => file.endsWith('.tsx'))
      .map((file) => `./${file.replaceAll(sep, '/')}`);
  const routes = Object.assign((file) => require(resolve('app', file)), { keys });
  jest.doMock('@/root/routes', () => ({ routes }));
  jest.doMock('@/global.css', () => ({}));
}

function killApp() {
  running?.cleanup();
  running = undefined;
  // Drops the timers and keeps the time.
  jest.useFakeTimers({ now: Date.now() });
  jest.resetModules();
}

afterEach(() => {
  killApp();
  return storage.clear();
});

/** A phone with the app just installed. Its state outlives the app's runs. */
export function createPhone(now) {
  const parts = [createFiles(), createNetwork(), createNotifications(), createTasks()];
  const phone = Object.assign({ storage }, ...parts);
  const expoModules = Object.assign({}, FIXED_MODULES, ...parts.map(({ modules }) => modules));
  jest.useFakeTimers({ now: new Date(now) });

  /** Runs the production entry in a new process, without a screen. */
  phone.wakeApp = () => {
    killApp();
    mockNativeModules(expoModules, phone.networking);
    installPhoneRuntime();
    standInForBundler();
    const register = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
    require('../../../index');
    const [, getApp] = register.mock.lastCall;
    return getApp();
  };

  phone.openApp = async () => {
    const App = phone.wakeApp();
    running = require('@testing-library/react-native/pure');
    const { act, fireEvent, render } = running;
    const screen = render(require('react').createElement(App));
    // In steps, because React runs effects only when a step ends.
    async function wait(ms = 1200) {
      for (let step = 0; step < 4; step += 1)
        await act(() => jest.advanceTimersByTimeAsync(ms / 4));
    }
    await wait();
    return {
      wait,
      texts: () => screen.queryAllByText(/\w/).map(({ children }) => children.join('')),
      async tap(text) {
        fireEvent.press(await screen.findByText(text));
        await wait();
      },
      async type(label, text) {
        fireEvent.changeText(await screen.findByLabelText(label), text);
        await wait();
      },
    };
  };

  return phone;
}
