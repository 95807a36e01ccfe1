import { createStore } from 'zustand';

import type { Resource, SocketMessages, SubscriptionMessage, TopicType } from '../api/generated';
import type { TokenSource } from '../api/httpClient';
import type { Unsubscribe } from '../types/device';
import { ignoreError } from '../utils/promises';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 15_000;
// The server sends a message at least every 20 s. A half-open socket still reports OPEN.
const HEARTBEAT_TIMEOUT_MS = 45_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

const TOPIC_ID_FIELDS: Record<TopicType, keyof SubscriptionMessage> = {
  ticket: 'ticketId',
  queue: 'branchId',
  order: 'orderId',
  summary: 'userId',
};

export interface Topic {
  type: TopicType;
  id: string;
}

interface Subscription {
  topic: Topic;
  /** Receives the whole state, in the shape of the topic's REST response. */
  onState: (state: object) => void;
  onReconnect: () => void;
  /** Called when the server refuses the subscription, or ends it after a permission change. */
  onRefusal: () => void;
}

interface Watcher {
  onChange: (resource: Resource) => void;
  /** The changes between two connections are never reported. */
  onReconnect: () => void;
}

interface ConnectionStatus {
  isLive: boolean;
  /** False until a connection is lost or disabled; any connection after that is a reconnect. */
  wasInterrupted: boolean;
}

/** Keeps one WebSocket open while it is enabled and has a subscription. */
export class RealtimeClient {
  readonly status = createStore<ConnectionStatus>(() => ({ isLive: false, wasInterrupted: false }));

  private readonly subscriptions = new Set<Subscription>();
  private readonly watchers = new Set<Watcher>();
  private lastUpdateAt = 0;
  private socket: WebSocket | null = null;
  private isOpen = false;
  private isEnabled = true;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  /** The heartbeat timeout while a socket exists; otherwise the reconnect delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly createSocket: () => WebSocket,
    private readonly tokenSource: TokenSource,
  ) {}

  addSubscription(subscription: Subscription): Unsubscribe {
    if (this.findSubscriptions(subscription.topic.id).length === 0) {
      this.sendTopicMessage('subscribe', subscription.topic);
    }
    this.subscriptions.add(subscription);
    if (this.timer === undefined) this.openSocket();
    return () => this.removeSubscription(subscription);
  }

  /** Reports changes to the resources of the user and their salon, while the socket is open. */
  addWatcher(watcher: Watcher): Unsubscribe {
    this.watchers.add(watcher);
    return () => void this.watchers.delete(watcher);
  }

  /** True when a state or change has arrived since the epoch milliseconds `time`. */
  hasUpdateSince(time: number): boolean {
    return this.lastUpdateAt > time;
  }

  /** Pass false while the app is offline or in the background. */
  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.status.setState({ wasInterrupted: true });
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.closeSocket();
    this.openSocket();
  }

  private removeSubscription(subscription: Subscription): void {
    this.subscriptions.delete(subscription);
    if (this.subscriptions.size === 0) {
      this.status.setState({ wasInterrupted: !this.isEnabled });
      this.closeSocket();
    } else if (this.findSubscriptions(subscription.topic.id).length === 0) {
      this.sendTopicMessage('unsubscribe', subscription.topic);
    }
  }

  private findSubscriptions(topicId: string): Subscription[] {
    return [...this.subscriptions].filter(({ topic }) => topic.id === topicId);
  }

  private openSocket(): void {
    const accessToken = this.tokenSource.getAccessToken();
    if (!accessToken || !this.isEnabled || this.subscriptions.size === 0) return;

    this.socket = this.createSocket();
    this.socket.onopen = () => this.handleOpen(accessToken);
    this.socket.onmessage = (event) => this.handleMessage(JSON.parse(event.data));
    this.socket.onclose = (event) => {
      this.scheduleReconnect();
      if (event.code === UNAUTHENTICATED_CLOSE_CODE) {
        this.tokenSource.refreshAccessToken(accessToken).catch(ignoreError);
      }
    };
    this.startTimer(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
  }

  private handleOpen(accessToken: string): void {
    this.isOpen = true;
    this.sendMessage({ type: 'auth', accessToken });
    this.sendMessage({ type: 'watch' });
    for (const { topic } of this.subscriptions) this.sendTopicMessage('subscribe', topic);
    if (this.status.getState().wasInterrupted) {
      for (const { onReconnect } of [...this.subscriptions, ...this.watchers]) onReconnect();
    }
  }

  private handleMessage(message: SocketMessages['server']): void {
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.startTimer(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
    this.status.setState({ isLive: true });
    if (message.type === 'heartbeat') return;

    this.lastUpdateAt = Date.now();
    if (message.type === 'change') {
      for (const { onChange } of this.watchers) onChange(message.resource);
      return;
    }
    const { type, topicId, ...state } = message;
    for (const subscription of this.findSubscriptions(topicId)) {
      if (type === 'error') subscription.onRefusal();
      else subscription.onState(state);
    }
  }

  private sendTopicMessage(type: SubscriptionMessage['type'], topic: Topic): void {
    this.sendMessage({ type, [TOPIC_ID_FIELDS[topic.type]]: topic.id });
  }

  private sendMessage(message: SocketMessages['client']): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(message));
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.status.setState({ wasInterrupted: true });
    // The jitter spreads out the phones that a server restart disconnected together.
    const delayMs = Math.min(this.reconnectDelayMs * (1 + Math.random()), MAX_RECONNECT_DELAY_MS);
    this.startTimer(() => this.openSocket(), delayMs);
    this.reconnectDelayMs *= 2;
  }

  private closeSocket(): void {
    this.stopTimer();
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = null;
    this.isOpen = false;
    this.status.setState({ isLive: false });
  }

  private startTimer(callback: () => void, delayMs: number): void {
    this.stopTimer();
    this.timer = setTimeout(() => {
      this.stopTimer();
      callback();
    }, delayMs);
  }

  private stopTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
