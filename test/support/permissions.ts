/** The `PermissionResponse` values of Expo's modules. */
export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
/** Android reports this after a one-time grant has expired. */
export const REQUESTABLE = { status: 'denied', granted: false, canAskAgain: true };
