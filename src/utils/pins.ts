export const PIN_LENGTH = 6;
/** The total that the balance can pay in the 24 hours after a PIN reset. */
export const PIN_RESET_LIMIT_CENTS = 30_000;

export function isRepeatedDigit(pin: string): boolean {
  return new Set(pin).size === 1;
}
