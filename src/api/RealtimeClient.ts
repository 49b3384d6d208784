import type { ApiConnection } from './client';
import type { EventMessage, RealtimeMessages, SubscribeMessage } from './schema';
import { openWebSocket, type Socket } from './socket';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const HEARTBEAT_INTERVAL_MS = 20_000;

export type Topic = SubscribeMessage['topic'];
export type RealtimeEvent = EventMessage['event'];

export interface TopicListener {
  onEvent: (event: RealtimeEvent) => void;
  /** The data must be refetched: events may have been missed, or the key no longer grants access. */
  onResync: () => void;
}

interface Subscription {
  message: SubscribeMessage;
  listeners: Set<TopicListener>;
}

/** The app's one WebSocket. It is open while anything subscribes, and reconnects with backoff. */
export class RealtimeClient {
  private readonly connection: ApiConnection;
  private readonly subscriptions = new Map<number, Subscription>();
  private nextSubscriptionId = 1;
  private socket: Socket | null = null;
  private isOpen = false;
  private isAwaitingReply = false;
  private failureCount = 0;
  /** The heartbeat while there is a socket, and otherwise the next attempt to connect. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(connection: ApiConnection) {
    this.connection = connection;
  }

  /** Returns the function that removes `listener`. */
  addTopicListener(topic: Topic, key: string, listener: TopicListener): () => void {
    const { message, listeners } = this.findSubscription(topic, key) ?? this.addSubscription(topic, key);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        this.subscriptions.delete(message.id);
        this.sendMessage({ type: 'unsubscribe', id: message.id });
      }
    };
  }

  /** Replaces the socket at once, without waiting for the backoff. */
  reopenSocket(): void {
    this.closeSocket();
    if (this.subscriptions.size === 0) {
      return;
    }
    const { baseURL, openSocket = openWebSocket } = this.connection;
    const socket: Socket = openSocket(`${baseURL.replace(/^http/, 'ws').replace(/\/$/, '')}/realtime`, {
      onOpen: () => socket === this.socket && this.handleOpen(),
      onMessage: text => socket === this.socket && this.handleMessage(JSON.parse(text)),
      onClose: () => socket === this.socket && this.scheduleRetry(),
    });
    this.socket = socket;
    this.awaitReply();
  }

  closeSocket(): void {
    const socket = this.socket;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.socket = null;
    this.isOpen = false;
    socket?.close();
  }

  private findSubscription(topic: Topic, key: string): Subscription | undefined {
    return [...this.subscriptions.values()].find(
      ({ message }) => message.topic === topic && message.key === key,
    );
  }

  private addSubscription(topic: Topic, key: string): Subscription {
    const message: SubscribeMessage = { type: 'subscribe', id: this.nextSubscriptionId++, topic, key };
    const subscription = { message, listeners: new Set<TopicListener>() };
    this.subscriptions.set(message.id, subscription);
    this.sendMessage(message);
    if (this.timer === undefined) {
      this.reopenSocket();
    }
    return subscription;
  }

  private sendMessage(message: RealtimeMessages['client']): void {
    if (this.isOpen) {
      this.socket?.send(JSON.stringify(message));
    }
  }

  private handleOpen(): void {
    this.isOpen = true;
    this.subscriptions.forEach(({ message }) => this.sendMessage(message));
  }

  private handleMessage(message: RealtimeMessages['server']): void {
    this.isAwaitingReply = false;
    if (message.type === 'pong') {
      // Only a socket that has lasted a heartbeat counts as recovered.
      this.failureCount = 0;
      return;
    }
    for (const listener of this.subscriptions.get(message.id)?.listeners ?? []) {
      if (message.type === 'event') {
        listener.onEvent(message.event);
      } else {
        listener.onResync();
      }
    }
  }

  private awaitReply(): void {
    this.isAwaitingReply = true;
    this.timer = setTimeout(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  /** A change of network can leave a socket open that receives nothing. */
  private checkHeartbeat(): void {
    if (this.subscriptions.size === 0) {
      this.closeSocket();
    } else if (this.isAwaitingReply) {
      this.scheduleRetry();
    } else {
      this.awaitReply();
      this.sendMessage({ type: 'ping' });
    }
  }

  private scheduleRetry(): void {
    this.closeSocket();
    const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // The jitter keeps the clients of a restarted server from all returning at once.
    this.timer = setTimeout(() => this.reopenSocket(), maxDelayMs * (0.5 + Math.random() / 2));
  }
}
