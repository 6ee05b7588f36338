import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { checkRandomSchedules, checkSingleFaults } from './checkScenario';
import { SCENARIOS } from './scenarios';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
    count: { type: 'string', default: '10000' },
    scenario: { type: 'string', default: '' },
  },
});

async function checkScenarios() {
  const randomCount = Math.ceil(Number(values.count) / SCENARIOS.length);
  const scenarios = SCENARIOS.filter(({ name }) =>
    name.includes(values.scenario)
  );
  if (scenarios.length === 0) {
    throw new Error(`No scenario's name contains "${values.scenario}"`);
  }

  console.log(`Repeat this run with --seed ${values.seed}`);
  for (const scenario of scenarios) {
    try {
      const singleCount = await checkSingleFaults(scenario);
      await checkRandomSchedules(scenario, Number(values.seed), randomCount);
      console.log(
        `PASS ${scenario.name}: ${singleCount} single faults, ${randomCount} random schedules`
      );
    } catch (error) {
      console.error(`FAIL ${scenario.name}\n`, error);
      process.exitCode = 1;
    }
  }
}

void checkScenarios();
