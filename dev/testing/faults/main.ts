import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { checkRandomSchedules, checkSingleFaults } from './checkScenario';
import { type Scenario, SCENARIOS } from './scenarios';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
    count: { type: 'string', default: '10000' },
    scenario: { type: 'string', default: '' },
  },
});

async function checkScenario(scenario: Scenario) {
  const randomCount = Math.ceil(Number(values.count) / SCENARIOS.length);
  try {
    const singleCount = await checkSingleFaults(scenario);
    await checkRandomSchedules(scenario, Number(values.seed), randomCount);
    console.log(
      `PASS ${scenario.name}: ${singleCount} single faults, ${randomCount} random schedules`
    );
    process.exitCode = 0;
  } catch (error) {
    console.log(`FAIL ${scenario.name}\n`, error);
  }
}

/** Runs each scenario in a process of its own, one per core at a time. */
async function checkInParallel(scenarios: readonly Scenario[]) {
  const remainingScenarios = scenarios.values();
  const exitCodes = [];
  async function runWorker() {
    for (const { name } of remainingScenarios) {
      const { count, seed } = values;
      const options = ['--seed', seed, '--count', count, '--scenario', name];
      const [exitCode] = await once(fork(__filename, options), 'exit');
      exitCodes.push(exitCode);
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
  process.exitCode = exitCodes.every((exitCode) => exitCode === 0) ? 0 : 1;
}

const scenarios = SCENARIOS.filter(({ name }) =>
  name.includes(values.scenario)
);
if (scenarios.length === 0) {
  throw new Error(`No scenario's name contains "${values.scenario}"`);
}
if (!process.connected)
  console.log(`Repeat this run with --seed ${values.seed}`);
// A deadlock empties the event loop, which must not pass for a success.
process.exitCode = 1;
void (scenarios.length === 1
  ? checkScenario(scenarios[0])
  : checkInParallel(scenarios));
