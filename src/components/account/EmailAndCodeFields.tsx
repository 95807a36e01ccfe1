import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { FormSubmission } from '../../hooks/common/useValidatedForm';
import { emailCodeSchema, emailSchema } from '../../utils/fieldSchemas';
import { EmailCodeField } from '../forms/EmailCodeField';
import { FormTextField } from '../forms/FormTextField';

type CodeRecipient = string | null | undefined;

export function getEmailFormSchema(codeRecipient: CodeRecipient) {
  return z.object({ email: emailSchema, code: codeRecipient ? emailCodeSchema : z.string() });
}

interface EmailAndCodeFieldsProps {
  form: UseFormReturn<{ email: string; code: string }> & FormSubmission;
  label: string;
  hint: string;
  codeRecipient: CodeRecipient;
  sendCode: { isPending: boolean; mutateAsync: (email: string) => Promise<unknown> };
  /** Called when the address is edited, which invalidates the sent code. */
  onDiscardCode: () => void;
}

/** An address field and, once a code was sent to `codeRecipient`, the field for that code. */
export function EmailAndCodeFields({
  form,
  label,
  hint,
  codeRecipient,
  sendCode,
  onDiscardCode,
}: EmailAndCodeFieldsProps) {
  function discardCode() {
    onDiscardCode();
    form.resetField('code');
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={label}
        hint={codeRecipient ? undefined : hint}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onChange={codeRecipient ? discardCode : undefined}
        onSubmitEditing={form.submitForm}
      />
      {codeRecipient ? (
        <EmailCodeField
          control={form.control}
          name="code"
          email={codeRecipient}
          autoFocus
          onSubmitEditing={form.submitForm}
          isResending={sendCode.isPending}
          onResend={() => sendCode.mutateAsync(codeRecipient)}
        />
      ) : null}
    </>
  );
}
