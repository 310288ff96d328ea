import { compact } from 'es-toolkit';
import { createSubscription } from '../../../../dev/fakes/billing';
import { createTestDevice } from '../../../support/testApp';
import { startProcess, waitUntilIdle } from './process';
import { createReferenceModel } from './referenceModel';

/** Emptying these gives a fresh install far faster than creating the schema again. */
const WRITTEN_TABLES = [
  'alert_log',
  'saved_products',
  'offers',
  'offer_names',
  'catalog_fetch',
  'plus_preview',
  'store_subscription',
  'usage_counters',
];

/** A phone that runs the real services, with every check verified against the model. */
export function createSimulation(connection, counts) {
  const model = createReferenceModel();
  const simulation = {
    model,
    device: null,
    process: null,
    isInForeground: false,
    backup: null,
    installApp,
    getPlusEndTime,
    ensureProcess,
    killApp,
    openApp,
    runVerified,
  };

  async function installApp(now) {
    const device = createTestDevice({ now });
    for (const table of WRITTEN_TABLES) {
      await connection.runStatement(`DELETE FROM ${table}`, []);
    }
    const permission = model.state.hasPermission ? 'granted' : 'denied';
    device.billing.store.setState({
      subscription: createSubscription('active'),
    });
    device.notifications.store.setState({ permission });
    device.notifications.store.subscribe(({ postedIds }, previous) => {
      if (postedIds !== previous.postedIds) {
        const isRepost = model.recordPost(postedIds.at(-1));
        counts[isRepost ? 'reposts' : 'alerts'] += 1;
      }
    });
    simulation.device = device;
  }

  async function ensureProcess() {
    simulation.process ??= await startProcess(simulation.device, connection);
  }

  async function killApp() {
    await simulation.process?.killProcess();
    simulation.process = null;
    simulation.isInForeground = false;
  }

  async function getPlusEndTime() {
    const { entitlement } = simulation.process.services;
    const { status, plusEndsAt } = await entitlement.getEntitlement();
    return ['preview', 'active'].includes(status) ? plusEndsAt ?? Infinity : 0;
  }

  /** `action` must start a check, which crashes after `crashPoint` platform calls. */
  async function runVerified(action, crashPoint = Infinity) {
    const { device, process } = simulation;
    const { store } = device.notifications;
    const previousPostCount = store.getState().postedIds.length;
    await action();
    process.setCrashPoint(crashPoint);
    await waitUntilIdle();

    const { postedIds, scheduled } = store.getState();
    if (process.hasCrashed()) {
      counts.crashes += 1;
      model.recordCrash(
        compact([process.getLastPostedId(), ...scheduled.map(({ id }) => id)]),
      );
      await killApp();
      return;
    }
    counts.checks += 1;
    process.setCrashPoint(Infinity);
    model.verifyCompletedCheck({
      now: device.clock.getTime(),
      plusEndsAt: await getPlusEndTime(),
      postedIds: postedIds.slice(previousPostCount),
      triggers: scheduled,
    });
  }

  async function openApp({ crashPoint, hasBackgroundTask = false } = {}) {
    await ensureProcess();
    simulation.isInForeground = true;
    await runVerified(() => {
      simulation.process.enterForeground();
      if (hasBackgroundTask) {
        simulation.device.backgroundTask.runTask();
      }
    }, crashPoint);
  }

  return simulation;
}
