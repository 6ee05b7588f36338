import fc from 'fast-check';

import { runSchedule } from './runSchedule';
import type { Scenario } from './scenarios';
import { generateSchedule, listSingleFaultSchedules } from './schedule';

const countSteps = (scenario: Scenario) =>
  runSchedule(scenario, { faults: [] });

/** Runs every `stride`th single fault, and returns how many it ran. */
export async function checkSingleFaults(scenario: Scenario, stride = 1) {
  const schedules = listSingleFaultSchedules(await countSteps(scenario)).filter(
    (_, index) => index % stride === 0
  );
  for (const schedule of schedules) await runSchedule(scenario, schedule);
  return schedules.length;
}

/** Rejects with the smallest schedule that breaks an invariant. */
export async function checkRandomSchedules(
  scenario: Scenario,
  seed: number,
  count: number
) {
  const schedules = generateSchedule(await countSteps(scenario)).filter(
    ({ interference }) =>
      !interference || interference.name !== scenario.excludedInterference
  );
  await fc.assert(
    fc.asyncProperty(schedules, async (schedule) => {
      await runSchedule(scenario, schedule);
    }),
    { seed, numRuns: count, unbiased: true }
  );
}
