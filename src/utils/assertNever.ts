/** As the `default` of a switch, makes a missing case a compile error. */
export function assertNever(_value: never): never {
  throw new Error('The switch has no case for its value');
}
