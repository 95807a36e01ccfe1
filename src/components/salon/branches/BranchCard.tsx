import { useTranslation } from 'react-i18next';

import type { BranchResponse } from '../../../api/generated';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { sizes } from '../../../theme';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Badge, Button, Card, Column, Icon, Row, Text, Touchable } from '../../ui';

export function BranchCard({ branch }: { branch: BranchResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { salonName } = useEmployment();
  const params = { branchId: branch.id };

  return (
    <Card role="group" aria-label={branch.name}>
      <Touchable onPress={() => navigation.navigate('BranchForm', params)}>
        <Row>
          <SalonPhoto
            salonName={salonName}
            photoUrl={branch.photos[0]?.url}
            height={sizes.illustration}
          />
          <Column grow gap="xs">
            <Text variant="cardTitle">{branch.name}</Text>
            <Text variant="secondary">{`${branch.address}, ${branch.city}`}</Text>
            {branch.paused && <Badge tone="warning" label={t('branches.paused')} />}
          </Column>
          <Icon name="chevron-forward" color="text" />
        </Row>
      </Touchable>
      <Row gap="sm" wrap>
        <Button
          grow
          isCompact
          variant="secondary"
          icon="images-outline"
          label={t('branches.photos.title')}
          onPress={() => navigation.navigate('BranchPhotos', params)}
        />
        <Button
          grow
          isCompact
          variant="secondary"
          icon="qr-code-outline"
          label={t('branches.code.title')}
          onPress={() => navigation.navigate('BranchCode', params)}
        />
      </Row>
    </Card>
  );
}
