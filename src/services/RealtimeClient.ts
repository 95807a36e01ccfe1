import type { TokenSource } from '../api/httpClient';
import type { Unsubscribe } from '../types/device';
import { Observable } from '../utils/observable';
import { ignoreError } from '../utils/promises';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 15_000;
// The server sends a message at least every 20 s. A socket can report OPEN long after it died.
const HEARTBEAT_TIMEOUT_MS = 45_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

const TOPIC_ID_FIELDS = {
  ticket: 'ticketId',
  queue: 'branchId',
  order: 'orderId',
  summary: 'userId',
} as const;

export interface Topic {
  type: keyof typeof TOPIC_ID_FIELDS;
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

interface ServerMessage {
  type: Topic['type'] | 'error' | 'heartbeat';
  topicId: string;
}

/** Keeps one WebSocket open while it is enabled and has a subscription. */
export class RealtimeClient {
  readonly isLive = new Observable(false);
  /** False until a connection is lost or disabled; any connection after that is a reconnect. */
  readonly wasInterrupted = new Observable(false);

  private readonly subscriptions = new Set<Subscription>();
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
    this.subscriptions.add(subscription);
    this.sendTopicMessage('subscribe', subscription.topic);
    if (this.timer === undefined) this.openSocket();
    return () => this.removeSubscription(subscription);
  }

  /** Pass false while the app is offline or in the background. */
  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.wasInterrupted.setValue(true);
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.closeSocket();
    this.openSocket();
  }

  private removeSubscription(subscription: Subscription): void {
    this.subscriptions.delete(subscription);
    if (this.subscriptions.size === 0) {
      this.wasInterrupted.setValue(!this.isEnabled);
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
    this.socket.onmessage = (event) => this.handleMessage(JSON.parse(event.data) as ServerMessage);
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
    this.socket?.send(JSON.stringify({ type: 'auth', accessToken }));
    for (const { topic, onReconnect } of this.subscriptions) {
      this.sendTopicMessage('subscribe', topic);
      if (this.wasInterrupted.getValue()) onReconnect();
    }
  }

  private handleMessage({ type, topicId, ...state }: ServerMessage): void {
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.startTimer(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
    this.isLive.setValue(true);
    for (const subscription of this.findSubscriptions(topicId)) {
      if (type === 'error') subscription.onRefusal();
      else subscription.onState(state);
    }
  }

  private sendTopicMessage(type: 'subscribe' | 'unsubscribe', topic: Topic): void {
    if (!this.isOpen) return;
    this.socket?.send(JSON.stringify({ type, [TOPIC_ID_FIELDS[topic.type]]: topic.id }));
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.wasInterrupted.setValue(true);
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
    this.isLive.setValue(false);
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
