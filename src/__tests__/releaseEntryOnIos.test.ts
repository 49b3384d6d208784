import { describeReleaseEntry } from '@dev/testing/describeReleaseEntry';

describeReleaseEntry('ios', []);
