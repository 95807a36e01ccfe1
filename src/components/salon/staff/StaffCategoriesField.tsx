import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ServiceCategory } from '../../../api/generated';
import { CATEGORY_ICONS } from '../../domain/categoryIcons';
import { Field, OptionList, OptionRow } from '../../ui';

const CATEGORIES = Object.values(ServiceCategory);

/** Edits `categories` of the enclosing `FormProvider`. */
export function StaffCategoriesField() {
  const { t } = useTranslation();
  const { value, onChange } = useController<{ categories: ServiceCategory[] }, 'categories'>({
    name: 'categories',
  }).field;

  function toggleCategory(toggled: ServiceCategory) {
    onChange(CATEGORIES.filter((category) => value.includes(category) !== (category === toggled)));
  }

  return (
    <Field label={t('staff.form.categories')} hint={t('staff.form.categoriesHint')}>
      <OptionList isMultiple label={t('staff.form.categories')}>
        {CATEGORIES.map((category) => (
          <OptionRow
            key={category}
            role="checkbox"
            icon={CATEGORY_ICONS[category]}
            title={t(`common.category.${category}`)}
            isSelected={value.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </OptionList>
    </Field>
  );
}
