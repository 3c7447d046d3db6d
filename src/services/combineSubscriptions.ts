import type { Unsubscribe } from './CoreServices';

/** Returns a function that ends `subscriptions` in their order. */
export function combineSubscriptions(
  subscriptions: Unsubscribe[],
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
