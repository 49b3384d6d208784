import { bostonMap, buildSecurityWait } from '@dev/fixtures/airportGuides';
import { FIXTURE_NOW } from '@dev/fixtures/clock';

import { matchCheckpointWaits, selectTerminalWait } from '../securityWaits';

it('matches a wait to its checkpoint despite different wording', () => {
  const waits = [buildSecurityWait({ checkpoint: 'MAIN Security', minutes: 9 })];

  expect(matchCheckpointWaits(bostonMap.checkpoints, waits, FIXTURE_NOW)).toEqual([9]);
});

it('does not give a checkpoint the wait of another one', () => {
  const waits = [buildSecurityWait({ checkpoint: 'North checkpoint' })];

  expect(matchCheckpointWaits(bostonMap.checkpoints, waits, FIXTURE_NOW)).toEqual([null]);
});

it('does not count a wait that is more than an hour old', () => {
  const waits = [buildSecurityWait({ ageMinutes: 61 })];

  expect(matchCheckpointWaits(bostonMap.checkpoints, waits, FIXTURE_NOW)).toEqual([null]);
});

it('selects the longest wait of the given terminal', () => {
  const waits = [
    buildSecurityWait({ minutes: 5 }),
    buildSecurityWait({ minutes: 8 }),
    buildSecurityWait({ terminal: 'E', minutes: 30 }),
  ];

  expect(selectTerminalWait(waits, 'C', FIXTURE_NOW)?.minutes).toBe(8);
});
