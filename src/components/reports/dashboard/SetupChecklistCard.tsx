import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type SetupStep, useSetupChecklist } from './useSetupChecklist';
import { spacing } from '../../../theme';
import { ProportionBar } from '../../charts/ProportionBar';
import { Badge, Button, Column, ListRow, Row, RowGroup, Text } from '../../ui';

const STEP_ICONS = {
  branch: 'storefront-outline',
  service: 'cut-outline',
  staff: 'person-add-outline',
  code: 'qr-code-outline',
} as const;

export function SetupChecklistCard() {
  const { t } = useTranslation();
  const checklist = useSetupChecklist();
  if (!checklist) return null;

  const { steps, hideChecklist } = checklist;
  const completeCount = steps.filter((step) => step.isComplete).length;
  return (
    <RowGroup>
      <Column gap="sm" style={styles.heading}>
        <Row wrap gap="xs" justify="space-between">
          <Text role="heading" variant="cardTitle">
            {t('dashboard.setup.title')}
          </Text>
          <Text variant="label" color="accent">
            {t('dashboard.setup.progress', { completeCount, stepCount: steps.length })}
          </Text>
        </Row>
        <ProportionBar proportion={completeCount / steps.length} />
      </Column>
      {steps.map((step) => (
        <SetupStepRow key={step.name} {...step} />
      ))}
      {hideChecklist && (
        <Button variant="link" label={t('dashboard.setup.hide')} onPress={hideChecklist} />
      )}
    </RowGroup>
  );
}

function SetupStepRow({ name, isComplete, openStep }: SetupStep) {
  const { t } = useTranslation();
  const title = t(`dashboard.setup.${name}.title`);

  if (isComplete) {
    const badge = <Badge tone="success" label={t('common.done')} />;
    return <ListRow icon="checkmark" iconTone="success" title={title} trailing={badge} />;
  }
  return (
    <ListRow
      icon={STEP_ICONS[name]}
      iconTone={openStep ? 'accent' : 'neutral'}
      title={title}
      subtitle={t(openStep ? `dashboard.setup.${name}.hint` : 'dashboard.setup.needsBranch')}
      onPress={openStep}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.lg },
});
