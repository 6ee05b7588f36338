import { ServiceError } from '@tiledrop/mobile/src/services/serviceError';

import type { Interceptor, Operation } from '../interceptServices';
import type { FaultyPhone } from './faultyPhone';
import { INTERFERENCES } from './interferences';
import type { Fault, Schedule } from './schedule';

const FILE_WRITE_PATTERN = /create|write|encode|zip/i;
const SQL_WRITE_PATTERN = /^(INSERT|REPLACE|UPDATE|DELETE|COMMIT)/;
const INJECTED_MESSAGE = 'Injected fault';

export function isInjectedError(error: Error): boolean {
  return String(error.cause ?? error).includes(INJECTED_MESSAGE);
}

function createFailure({ name }: Operation): Error {
  return name.startsWith('network.')
    ? new ServiceError('connectionFailed', INJECTED_MESSAGE)
    : new Error(INJECTED_MESSAGE);
}

function assertIsRead({ name, parameters }: Operation) {
  if (FILE_WRITE_PATTERN.test(name)) {
    throw new ServiceError('storageFull', INJECTED_MESSAGE);
  }
  if (name.startsWith('database.') && SQL_WRITE_PATTERN.test(parameters[0])) {
    throw new Error(`${INJECTED_MESSAGE}: database or disk is full`);
  }
}

/** Applies `schedule` to the operations of `phone`, and records them. */
export function createFaultInjector(
  phone: FaultyPhone,
  { faults, interference, delays = [], emptiesCacheOnKill }: Schedule
) {
  const steps: Operation[] = [];
  let isDiskFull = false;

  async function injectFault({ kind }: Fault, operation: Operation) {
    if (kind === 'fullDisk') isDiskFull = true;
    if (kind === 'kill') await phone.killProcess({ emptiesCacheOnKill });
    // SQLite ends the transaction even if its ROLLBACK meets an error.
    if (kind === 'failure' && operation.parameters[0] !== 'ROLLBACK')
      throw createFailure(operation);
  }

  const intercept: Interceptor = async (operation) => {
    const stepIndex = steps.push(operation) - 1;
    if (stepIndex === interference?.stepIndex && phone.isReady()) {
      phone.runUserAction(INTERFERENCES[interference.name].run);
    }
    const delay = delays[stepIndex % delays.length] ?? 0;
    for (let count = 0; count < delay; count += 1) await null;

    const fault = faults.find((candidate) => candidate.stepIndex === stepIndex);
    if (fault?.timing === 'before') await injectFault(fault, operation);
    if (isDiskFull) assertIsRead(operation);
    const result = await operation.run();
    if (fault?.timing === 'after') await injectFault(fault, operation);
    return result;
  };

  return {
    intercept,
    getStepCount: () => steps.length,
    freeDiskSpace() {
      isDiskFull = false;
    },
    describeSteps: () =>
      steps
        .map(({ name, parameters: [subject] }, index) => {
          const detail = typeof subject === 'string' ? subject : '';
          return `${index} ${name} ${detail.replace(/\s+/g, ' ').slice(0, 70)}`;
        })
        .join('\n'),
  };
}
