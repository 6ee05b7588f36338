import fc from 'fast-check';

import { INTERFERENCES, type InterferenceName } from './interferences';

const FAULT_KINDS = ['failure', 'kill'] as const;
const FAULT_TIMINGS = ['before', 'after'] as const;

export interface Fault {
  /** Counts the app's I/O operations, through restarts. */
  stepIndex: number;
  /** `fullDisk` fails every write until the app is idle. */
  kind: (typeof FAULT_KINDS)[number] | 'fullDisk';
  /** Whether the fault strikes before or after the step takes effect. */
  timing: (typeof FAULT_TIMINGS)[number];
}

export interface Schedule {
  faults: Fault[];
  interference?: { name: InterferenceName; stepIndex: number };
  /** Delays the steps in turn by these numbers of microtasks. */
  delays?: number[];
  emptiesCacheOnKill?: boolean;
}

/** Lists a failure and a kill, before and after each step. */
export function listSingleFaultSchedules(stepCount: number): Schedule[] {
  return [...Array(stepCount).keys()].flatMap((stepIndex) =>
    FAULT_KINDS.flatMap((kind) =>
      FAULT_TIMINGS.map((timing) => ({ faults: [{ stepIndex, kind, timing }] }))
    )
  );
}

/** Generates up to three faults, with something else going on meanwhile. */
export function generateSchedule(stepCount: number): fc.Arbitrary<Schedule> {
  const anyStep = fc.nat(stepCount - 1);
  const fault = fc.record({
    // A short gap puts the next fault into this one's clean-up or restart.
    gap: fc.oneof(fc.nat(4), fc.nat(40), anyStep),
    kind: fc.constantFrom(...FAULT_KINDS, ...FAULT_KINDS, 'fullDisk'),
    timing: fc.constantFrom(...FAULT_TIMINGS),
  });
  const faults = fc
    .tuple(anyStep, fc.array(fault, { minLength: 1, maxLength: 3 }))
    .map(([firstIndex, drafts]) =>
      drafts.map(({ kind, timing }, index) => ({
        kind,
        timing,
        stepIndex: drafts
          .slice(0, index)
          .reduce((sum, { gap }) => sum + gap + 1, firstIndex),
      }))
    );
  const interference = fc.record({
    name: fc.constantFrom(...Object.keys(INTERFERENCES)),
    stepIndex: anyStep,
  });
  return fc.record({
    faults,
    interference: fc.option(interference, { nil: undefined, freq: 3 }),
    delays: fc.array(fc.nat(30), { maxLength: 7 }),
    emptiesCacheOnKill: fc.boolean(),
  });
}
