import * as fc from 'fast-check';
import {
  ReminderSimulation,
  SIMULATED_EVENTS,
  SIMULATED_TASK_COUNT,
} from '../../../test/notify/ReminderSimulation';
import { PHONE_PLATFORMS } from '../../../test/notify/startPhone';

const stepArbitrary = fc.record({
  event: fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom('setOnWeb', 'setOnPhone') },
    { weight: 4, arbitrary: fc.constantFrom(...SIMULATED_EVENTS) },
  ),
  platform: fc.constantFrom(...PHONE_PLATFORMS),
  taskIndex: fc.nat(SIMULATED_TASK_COUNT - 1),
  delayMinutes: fc.integer({ min: 1, max: 8 }),
});

it('alerts exactly once per phone under clock skew, kills, offline periods, lost reports and repeated pushes', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
      fc.integer({ min: -40_000, max: 40_000 }),
      async (steps, clockSkewMs) => {
        const simulation = new ReminderSimulation(clockSkewMs);

        await simulation.runSteps(steps);

        expect([...simulation.missedAlerts]).toEqual([]);
        for (const phone of simulation.getPhones()) {
          const keys = phone.scheduler.alerts.map(alert => alert.occurrenceKey);
          expect(keys).toEqual([...new Set(keys)]);
        }
      },
    ),
    { seed: 20270113, numRuns: 30 },
  ));
