import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BranchSwitcherSheet } from './BranchSwitcherSheet';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useSelectedBranch } from '../../hooks/queries/selectedBranch';
import { SalonPhoto } from '../domain/SalonPhoto';
import { Column, HeaderBar, Icon, IconButton, Row, Text, Touchable } from '../ui';

/** The header of every merchant tab: the branch switcher and the branch's queue code. */
export function MerchantHeader({ allowsAllBranches = false }: { allowsAllBranches?: boolean }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { salonName } = useEmployment();
  const { branch, isAllBranches } = useSelectedBranch();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  if (!branch) return <SalonHeader salonName={salonName} />;
  const shownBranch = allowsAllBranches && isAllBranches ? undefined : branch;
  const branchName = shownBranch?.name ?? t('branches.switcher.allBranches');

  return (
    <HeaderBar>
      <Touchable
        aria-label={t('branches.switcher.label', { salonName, branchName })}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.shrink}
      >
        <Row>
          <SalonPhoto salonName={salonName} photoUrl={shownBranch?.photos[0]?.url} />
          <Column style={styles.shrink}>
            <Text variant="secondary" numberOfLines={1}>
              {salonName}
            </Text>
            <Row gap="xs">
              <Text variant="section" numberOfLines={1}>
                {branchName}
              </Text>
              <Icon name="chevron-down" color="text" />
            </Row>
          </Column>
        </Row>
      </Touchable>
      {shownBranch && (
        <IconButton
          icon="qr-code-outline"
          variant="tinted"
          label={t('branches.code.title')}
          onPress={() => navigation.navigate('BranchCode', { branchId: branch.id })}
        />
      )}
      {isSwitcherOpen && (
        <BranchSwitcherSheet
          allowsAllBranches={allowsAllBranches}
          selectedBranchId={shownBranch?.id}
          onClose={() => setIsSwitcherOpen(false)}
        />
      )}
    </HeaderBar>
  );
}

function SalonHeader({ salonName }: { salonName: string }) {
  return (
    <HeaderBar>
      <Row grow>
        <SalonPhoto salonName={salonName} photoUrl={null} />
        <Text role="heading" variant="section" numberOfLines={1}>
          {salonName}
        </Text>
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
