import { checkRandomSchedules, checkSingleFaults } from './checkScenario';
import { SCENARIOS } from './scenarios';

const SEED = 1;
const RANDOM_SCHEDULE_COUNT = 8;
// Being odd, the stride alternates between the four faults of a step.
const SINGLE_FAULT_STRIDE = 41;

describe.each(SCENARIOS)('$name', (scenario) => {
  test('survives a sample of single failures and kills', async () => {
    expect(
      await checkSingleFaults(scenario, SINGLE_FAULT_STRIDE)
    ).toBeGreaterThan(0);
  });

  test('survives random schedules of faults and interference', async () => {
    await checkRandomSchedules(scenario, SEED, RANDOM_SCHEDULE_COUNT);
  });
});
