import { describeReleaseEntry } from '@dev/testing/describeReleaseEntry';

describeReleaseEntry('android', ['RNWidgetBackgroundTask']);
