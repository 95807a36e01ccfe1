import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useFindCustomer } from '../../../hooks/queries/support';
import { emailSchema } from '../../../utils/fieldSchemas';
import { FormTextField } from '../../forms/FormTextField';
import { FormSubmitButton } from '../../forms/SubmitButton';

const searchSchema = z.object({ email: emailSchema });

export function CustomerSearch() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const findCustomer = useFindCustomer();
  const form = useValidatedForm({
    schema: searchSchema,
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      const customer = await findCustomer.mutateAsync(email);
      navigation.navigate('OperatorCustomer', { userId: customer.id });
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('operatorSupport.search.email')}
        hint={t('operatorSupport.search.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={form.submitForm}
      />
      <FormSubmitButton
        form={form}
        icon="search"
        label={t('operatorSupport.search.findCustomer')}
      />
    </>
  );
}
