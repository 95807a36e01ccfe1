import { useTranslation } from 'react-i18next';

import { ImportHistory } from './ImportHistory';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '../../../config/generatedLimits';
import { useShareImportTemplate } from '../../../hooks/queries/imports';
import { SubmitButton } from '../../forms/SubmitButton';
import { IllustratedCard } from '../../salon/IllustratedCard';
import { Badge, Button, GroupHeading, ListRow, Row, RowGroup, Screen, StackHeader } from '../../ui';

const EXPLANATIONS = [
  { name: 'guests', icon: 'people-outline' },
  { name: 'cards', icon: 'albums-outline' },
  { name: 'preview', icon: 'eye-outline' },
] as const;

interface FileStepProps {
  isPicking: boolean;
  onPickFile: () => void;
}

export function FileStep({ isPicking, onPickFile }: FileStepProps) {
  const { t } = useTranslation();
  const { shareTemplate, isPending } = useShareImportTemplate();
  return (
    <Screen
      header={<StackHeader title={t('imports.title')} />}
      footer={
        <SubmitButton
          icon="document-attach-outline"
          label={t('imports.start.choose')}
          isLoading={isPicking}
          onPress={onPickFile}
        />
      }
    >
      <IllustratedCard
        illustration="people"
        title={t('imports.start.heading')}
        message={t('imports.start.introduction')}
      >
        <Row justify="center">
          <Badge
            label={t('imports.start.limits', {
              megabytes: MAX_IMPORT_MEGABYTES,
              rowCount: MAX_IMPORT_ROW_COUNT,
            })}
          />
        </Row>
      </IllustratedCard>
      <ImportHistory />
      <GroupHeading title={t('imports.start.explanationHeading')} />
      <RowGroup>
        {EXPLANATIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`imports.start.${name}`)}
            subtitle={t(`imports.start.${name}Detail`)}
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="grid-outline"
        label={t('imports.start.template')}
        isLoading={isPending}
        onPress={shareTemplate}
      />
    </Screen>
  );
}
