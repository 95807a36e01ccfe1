import { CHECKOUT_WRITES } from './checkout';
import { CUSTOMER_WRITES } from './customer';
import { OPERATOR_WRITES } from './operator';
import { SALON_WRITES } from './salon';

/**
 * The writes that carry an `Idempotency-Key`.
 *
 * `fillForm` starts on a tab, and runs again with `isRepeat`. `getEffect` returns what identifies
 * the effect in a response body, by default its `id`.
 */
export const KEYED_WRITES = {
  ...CUSTOMER_WRITES,
  ...CHECKOUT_WRITES,
  ...SALON_WRITES,
  ...OPERATOR_WRITES,
};
