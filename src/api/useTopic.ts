import { useEffect, useEffectEvent } from 'react';

import type { Topic, TopicListener } from './RealtimeClient';
import { useRealtimeClient } from './RealtimeProvider';
import { useSessionToken } from './session';

/** The server confirms each key separately; confirmations this close together cause one `onResync`. */
const RESYNC_DEBOUNCE_MS = 200;

/** Subscribes to `topic` under each of `keys` (flight keys or tokens) while the component is mounted. */
export function useTopic(
  topic: Topic,
  keys: string | readonly string[] | null,
  listener: TopicListener,
): void {
  const client = useRealtimeClient();
  const handleEvent = useEffectEvent(listener.onEvent);
  const handleResync = useEffectEvent(listener.onResync);
  const serializedKeys = JSON.stringify([...new Set([keys ?? []].flat())].sort());

  useEffect(() => {
    let resyncTimer: ReturnType<typeof setTimeout> | undefined;
    const removers = (JSON.parse(serializedKeys) as string[]).map(key =>
      client.addTopicListener(topic, key, {
        onEvent: event => handleEvent(event),
        onResync() {
          clearTimeout(resyncTimer);
          resyncTimer = setTimeout(() => handleResync(), RESYNC_DEBOUNCE_MS);
        },
      }),
    );
    return () => {
      clearTimeout(resyncTimer);
      removers.forEach(removeListener => removeListener());
    };
  }, [client, topic, serializedKeys]);
}

/** Subscribes to the events of the signed-in user. Does nothing for a guest. */
export function useUserTopic(listener: TopicListener): void {
  useTopic('user', useSessionToken(), listener);
}
