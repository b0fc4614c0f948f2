import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';

// The server runs under plain Node, outside Jest's React Native sandbox.
const backendModule = tsImport('../support/backend.ts', import.meta.url);

export default class extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    const { startBackend } = await backendModule;
    // jest-expo replaces the global fetch with a stub, so the real one is handed in as well.
    this.global.outside = { fetch, startBackend };
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
  }

  /** An app's timers end with its process. Here they would keep Jest waiting for minutes. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
}
