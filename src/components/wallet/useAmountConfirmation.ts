import { useState } from 'react';

/** The state of a sheet that confirms `amountCents` as it was when the sheet opened. */
export function useAmountConfirmation(amountCents: number) {
  const [expectedAmountCents, setExpectedAmountCents] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  function openSheet() {
    setErrorMessage(undefined);
    setExpectedAmountCents(amountCents);
  }

  function closeSheet() {
    setExpectedAmountCents(null);
  }

  /** Closes the sheet, so that the user sees the current amount beside the message. */
  function showError({ message }: Error) {
    closeSheet();
    setErrorMessage(message);
  }

  return { expectedAmountCents, errorMessage, openSheet, closeSheet, showError };
}
