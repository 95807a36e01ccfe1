export const PIN_LENGTH = 6;

export function isRepeatedDigit(pin: string): boolean {
  return new Set(pin).size === 1;
}
