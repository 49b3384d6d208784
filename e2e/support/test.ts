import { setTimeout } from 'node:timers/promises';

import { test as baseTest } from '@playwright/test';
import moment from 'moment';

/**
 * Sample prices, relative dates and the daily push limit all change at midnight UTC. A test that could still be
 * running then starts after it, so that each test sees one date.
 */
export const test = baseTest.extend<{ singleDate: void }>({
  singleDate: [
    async ({}, runTest, { timeout }) => {
      const msUntilMidnight = moment.utc().add(1, 'day').startOf('day').diff(moment());
      if (msUntilMidnight < timeout) {
        await setTimeout(msUntilMidnight);
      }
      await runTest();
    },
    { auto: true, timeout: 0 },
  ],
});
