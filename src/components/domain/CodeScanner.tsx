import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Viewfinder } from './Viewfinder';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { i18n } from '../../i18n';
import {
  formatShortCode,
  isShortCode,
  normalizeShortCode,
  parseCodeLink,
  type ShortCodeKind,
} from '../../utils/shortCodes';
import { FormTextField } from '../forms/FormTextField';
import { FormSubmitButton } from '../forms/SubmitButton';

const codeFormSchema = z.object({
  shortCode: z
    .string()
    .transform(normalizeShortCode)
    .refine(isShortCode, i18n.t('common.scanner.incomplete')),
  scannedText: z.string(),
});

interface CodeScannerProps {
  kinds: ShortCodeKind[];
  instruction: string;
  fieldLabel: string;
  /** Receives the code, with its kind unless it was typed. A rejection is shown in the form. */
  onSubmit: (code: string, scannedKind: ShortCodeKind | undefined) => Promise<unknown>;
}

/** Reads an 8-character code from the camera or the keyboard. */
export function CodeScanner({ kinds, instruction, fieldLabel, onSubmit }: CodeScannerProps) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const form = useValidatedForm({
    schema: codeFormSchema,
    defaultValues: { shortCode: '', scannedText: '' },
    onSubmit: ({ shortCode, scannedText }) =>
      onSubmit(
        shortCode,
        kinds.find((kind) => parseCodeLink(kind, scannedText) === shortCode),
      ),
  });

  // The camera reports a visible code several times a second, faster than state updates.
  const lastScannedText = useRef<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      lastScannedText.current = null;
    }, []),
  );

  function handleScan(text: string) {
    if (text === lastScannedText.current) return;
    lastScannedText.current = text;
    const code = kinds.map((kind) => parseCodeLink(kind, text)).find(Boolean);
    haptics.playFeedback(code ? 'success' : 'error');
    if (code) {
      form.setValue('shortCode', formatShortCode(code));
      form.setValue('scannedText', text);
      form.submitForm();
    } else {
      form.setError('shortCode', { message: t('common.scanner.wrongKind') });
    }
  }

  return (
    <>
      <Viewfinder instruction={instruction} onScan={handleScan} />
      <FormTextField
        control={form.control}
        name="shortCode"
        label={fieldLabel}
        placeholder={t('common.scanner.placeholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <FormSubmitButton form={form} label={t('common.continue')} />
    </>
  );
}
