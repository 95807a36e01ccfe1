import { useTranslation } from 'react-i18next';

import { ServiceCategory } from '../../../api/generated';
import { ChipGroup } from '../../ui';

interface CategoryChipsProps {
  categories?: ServiceCategory[];
  /** Undefined selects "All". */
  value: ServiceCategory | undefined;
  onChange: (category: ServiceCategory | undefined) => void;
}

export function CategoryChips({
  categories = Object.values(ServiceCategory),
  ...selectionProps
}: CategoryChipsProps) {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('common.all') },
    ...categories.map((value) => ({ value, label: t(`common.category.${value}`) })),
  ];
  return <ChipGroup label={t('discovery.category')} options={options} {...selectionProps} />;
}
