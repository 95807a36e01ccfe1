import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type SetupStep, useSetupChecklist } from './useSetupChecklist';
import { spacing } from '../../../theme';
import { ProportionBar } from '../../charts/ProportionBar';
import { Button, Column, ListRow, Row, RowGroup, Text } from '../../ui';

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
  const pendingSteps = steps.filter((step) => !step.isComplete);
  const completeCount = steps.length - pendingSteps.length;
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
      {pendingSteps.map((step) => (
        <SetupStepRow key={step.name} {...step} />
      ))}
      {hideChecklist && (
        <Button variant="link" label={t('dashboard.setup.hide')} onPress={hideChecklist} />
      )}
    </RowGroup>
  );
}

function SetupStepRow({ name, openStep }: SetupStep) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={STEP_ICONS[name]}
      iconTone={openStep ? 'accent' : 'neutral'}
      title={t(`dashboard.setup.${name}.title`)}
      subtitle={t(openStep ? `dashboard.setup.${name}.hint` : 'dashboard.setup.needsBranch')}
      onPress={openStep}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.lg },
});
