/** The server's end of the WebSocket, for Jest and stories. */
import type { RealtimeEvent, Topic } from '@/api/RealtimeClient';
import type { RealtimeMessages, SubscribeMessage } from '@/api/schema';
import type { SocketFactory, SocketListener } from '@/api/socket';

export interface InMemorySockets {
  openSocket: SocketFactory;
  /** `refusing` fails new sockets. `silent` keeps sockets open and sends nothing. */
  serverState: 'responsive' | 'refusing' | 'silent';
  /** Subscriptions under these keys are rejected. */
  revokedKeys: Set<string>;
  /** The URL of every attempt to connect. */
  requestedUrls: string[];
  listSubscriptions(): SubscribeMessage[];
  publishEvent(topic: Topic, key: string, event: RealtimeEvent): void;
  closeSockets(): void;
}

export function createInMemorySockets(): InMemorySockets {
  const subscriptionsByClient = new Map<SocketListener, Map<number, SubscribeMessage>>();

  async function sendMessage(client: SocketListener, message: RealtimeMessages['server']) {
    await Promise.resolve();
    if (sockets.serverState !== 'silent') {
      client.onMessage(JSON.stringify(message));
    }
  }

  function handleMessage(client: SocketListener, message: RealtimeMessages['client']) {
    if (message.type === 'ping') {
      sendMessage(client, { type: 'pong' });
    } else if (message.type === 'unsubscribe') {
      subscriptionsByClient.get(client)?.delete(message.id);
    } else if (sockets.revokedKeys.has(message.key)) {
      sendMessage(client, { type: 'rejected', id: message.id, reason: 'unauthorized' });
    } else {
      subscriptionsByClient.get(client)?.set(message.id, message);
      sendMessage(client, { type: 'subscribed', id: message.id });
    }
  }

  const sockets: InMemorySockets = {
    serverState: 'responsive',
    revokedKeys: new Set(),
    requestedUrls: [],
    openSocket(url, client) {
      sockets.requestedUrls.push(url);
      subscriptionsByClient.set(client, new Map());
      Promise.resolve().then(sockets.serverState === 'refusing' ? client.onClose : client.onOpen);
      return {
        send: text => handleMessage(client, JSON.parse(text)),
        close: () => subscriptionsByClient.delete(client),
      };
    },
    listSubscriptions: () =>
      [...subscriptionsByClient.values()].flatMap(subscriptions => [...subscriptions.values()]),
    publishEvent(topic, key, event) {
      for (const [client, subscriptions] of subscriptionsByClient) {
        for (const subscription of subscriptions.values()) {
          if (subscription.topic === topic && subscription.key === key) {
            sendMessage(client, { type: 'event', id: subscription.id, event });
          }
        }
      }
    },
    closeSockets: () => [...subscriptionsByClient.keys()].forEach(client => client.onClose()),
  };
  return sockets;
}
