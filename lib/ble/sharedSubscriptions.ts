import type { BleFailure, Connection } from '@/types/ble';
import type { Cancel } from '@/types/common';

interface Subscriber {
  onValue(value: Uint8Array): void;
  onFailure(failure: BleFailure): void;
}

interface Subscription {
  subscribers: Set<Subscriber>;
  cancel: Cancel;
}

/**
 * One subscription per characteristic, of the kind that its first user asked for. Android refuses indications
 * from a characteristic that already notifies, and the other way round.
 */
export function withSharedSubscriptions(connection: Connection): Connection {
  const subscriptions = new Map<number, Subscription>();

  function start(key: number, kind: 'notify' | 'indicate'): Subscription {
    const subscribers = new Set<Subscriber>();
    const cancel = connection.subscribe(
      key,
      kind,
      (value) => subscribers.forEach(({ onValue }) => onValue(value)),
      (failure) => {
        subscriptions.delete(key);
        subscribers.forEach((subscriber) => {
          subscribers.delete(subscriber);
          subscriber.onFailure(failure);
        });
      },
    );
    return { subscribers, cancel };
  }

  return {
    ...connection,
    subscribe(key, kind, onValue, onFailure) {
      const subscription = subscriptions.get(key) ?? start(key, kind);
      const subscriber = { onValue, onFailure };
      subscriptions.set(key, subscription);
      subscription.subscribers.add(subscriber);
      return () => {
        if (!subscription.subscribers.delete(subscriber) || subscription.subscribers.size > 0) return;
        if (subscriptions.get(key) === subscription) subscriptions.delete(key);
        subscription.cancel();
      };
    },
  };
}
