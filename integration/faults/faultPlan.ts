import fc from 'fast-check';

export interface SimulationSize {
  sessionCount: number;
  deviceCount: number;
  faultCount: number;
}

const FAULT_NAMES = [
  'dropConnection',
  'dropResponses',
  'suspendApp',
  'restartApp',
  'killDaemon',
] as const;
export type FaultName = (typeof FAULT_NAMES)[number];

const ACTION_NAMES = [
  'sendEcho',
  'sendApproval',
  'answer',
  'answerOnTwoDevices',
  'waitUntilLive',
] as const;
export type ActionName = (typeof ACTION_NAMES)[number] | 'sendLongTurn';

export interface Round {
  deviceIndex: number;
  sessionIndex: number;
  actions: ActionName[];
  /** The time between the last action and the fault, which decides what is in flight. */
  faultDelayMs: number;
  fault: FaultName;
  /** What the user does next, before the device has reconnected. */
  laterActions: ActionName[];
}

/** Generates `faultCount` rounds. In each, one device uses one chat around one fault. */
export function createPlanArbitrary(size: SimulationSize): fc.Arbitrary<Round[]> {
  const action = fc.oneof<fc.WeightedArbitrary<ActionName>[]>(
    { weight: 20, arbitrary: fc.constantFrom(...ACTION_NAMES) },
    { weight: 1, arbitrary: fc.constant('sendLongTurn') },
  );
  const round = fc.record({
    deviceIndex: fc.nat(size.deviceCount - 1),
    sessionIndex: fc.nat(size.sessionCount - 1),
    actions: fc.array(action, { minLength: 1, maxLength: 4 }),
    faultDelayMs: fc.constantFrom(0, 1, 3, 10, 40),
    fault: fc.constantFrom(...FAULT_NAMES),
    laterActions: fc.array(action, { maxLength: 2 }),
  });
  return fc.noBias(fc.array(round, { minLength: size.faultCount, maxLength: size.faultCount }));
}
