import { install as installClock } from '@sinonjs/fake-timers';
import {
  createRuntime,
  type Runtime,
} from '@tiledrop/mobile/src/runtime/createRuntime';
import {
  createStores,
  type Stores,
} from '@tiledrop/mobile/src/stores/createStores';
import axios from 'axios';
import { setImmediate as runMicrotasks } from 'node:timers/promises';

import { createEntitlement } from '../../fakes/fakeBillingService';
import { createFakeServices } from '../createFakeServices';
import { createInProcessServer } from '../inProcessServer';
import { type Interceptor, interceptServices } from '../interceptServices';
import { textImageCodec } from '../textImageCodec';

const MAX_ROUND_COUNT = 200;
const RESTART_DELAY_MS = 60_000;

const waitForever = () => new Promise<never>(() => undefined);

/**
 * Runs the app through kills and restarts. All its I/O ends in microtasks and
 * its clock is simulated, so one schedule always gives the same run.
 */
export class FaultyPhone {
  private readonly clock = installClock({
    now: Date.now(),
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  });
  private readonly logError = console.error;
  readonly loggedErrors: Error[] = [];
  readonly server = createInProcessServer();
  services = createFakeServices({
    entitlement: createEntitlement('active'),
    adapters: {
      imageCodec: textImageCodec,
      sendUpload: this.server.sendUpload,
    },
  });
  runtime: Runtime;
  stores: Stores;
  gridId: string;
  otherGridId: string;
  interceptor: Interceptor | null = null;
  hasReportedError = false;
  private pendingKill: { emptiesCacheOnKill?: boolean } | null = null;

  static async start() {
    const phone = new FaultyPhone();
    console.error = (error) => phone.loggedErrors.push(error);
    phone.startProcess();
    await phone.stores.startup.getState().start();
    phone.gridId = phone.stores.settings.getState().activeGridId;
    phone.otherGridId = await phone.stores.grids.getState().createGrid('Home');
    return phone;
  }

  dispose() {
    this.services.dispose();
    this.clock.uninstall();
    console.error = this.logError;
  }

  isReady() {
    return this.stores.startup.getState().status === 'ready';
  }

  /** Does not wait for `action`, which a kill would leave unsettled. */
  runUserAction(action: (phone: FaultyPhone) => Promise<unknown>) {
    action(this).catch(() => {
      this.hasReportedError = true;
    });
  }

  /** Never settles. `runUntilIdle` starts the next process. */
  killProcess(options: { emptiesCacheOnKill?: boolean } = {}) {
    this.services.process.kill();
    this.pendingKill = options;
    return waitForever();
  }

  /** Runs timers, restarts and reconnects until nothing is left to happen. */
  async runUntilIdle() {
    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      await runMicrotasks();
      const { device } = this.services;
      if (this.pendingKill) this.restartProcess();
      else if (this.clock.countTimers() > 0) this.clock.next();
      else if (!this.isReady()) void this.stores.startup.getState().start();
      else if (!device.getState().isOnline) device.setState({ isOnline: true });
      else return;
    }
    throw new Error(`The app is not idle after ${MAX_ROUND_COUNT} rounds`);
  }

  private restartProcess() {
    const { now } = this.clock;
    this.clock.reset();
    this.clock.setSystemTime(now + RESTART_DELAY_MS);
    this.services = this.services.restart();
    if (this.pendingKill.emptiesCacheOnKill) this.services.files.emptyCache();
    this.pendingKill = null;
    this.startProcess();
  }

  private startProcess() {
    const intercept: Interceptor = (operation) => {
      if (this.pendingKill) return waitForever();
      return this.interceptor ? this.interceptor(operation) : operation.run();
    };
    axios.defaults.adapter = (config) =>
      intercept({
        name: 'network.sendRequest',
        parameters: [config.url],
        run: async () => {
          if (!this.services.device.getState().isOnline)
            throw new Error('The phone is offline');
          return this.server.axiosAdapter(config);
        },
      });
    this.runtime = createRuntime(interceptServices(this.services, intercept));
    this.stores = createStores(this.runtime);
    this.runtime.onNotice(({ tone }) => {
      this.hasReportedError ||= tone === 'error';
    });
  }
}
