import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoSheet } from './PhotoSheet';
import type { BranchPhotoResponse, BranchResponse } from '../../../api/generated';
import { radii, spacing } from '../../../theme';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Badge, Row, Touchable } from '../../ui';

const COVER_HEIGHT = 220;
const THUMBNAIL_HEIGHT = 108;

/** The cover at full width above the other photos in two columns. */
export function PhotoGrid({ branch }: { branch: BranchResponse }) {
  const { t } = useTranslation();
  const [selectedPhoto, setSelectedPhoto] = useState<BranchPhotoResponse | null>(null);

  const renderPhoto = ({ url }: BranchPhotoResponse, height: number) => (
    <SalonPhoto
      salonName={branch.name}
      photoUrl={url}
      width="100%"
      height={height}
      borderRadius={radii.card}
    />
  );

  return (
    <Row wrap gap="sm" justify="space-between">
      {branch.photos.map((photo, index) => (
        <Touchable
          key={photo.key}
          aria-label={
            index === 0
              ? t('branches.photos.cover')
              : t('branches.photos.label', { number: index + 1 })
          }
          onPress={() => setSelectedPhoto(photo)}
          style={{ width: index === 0 ? '100%' : '48.5%' }}
        >
          {renderPhoto(photo, index === 0 ? COVER_HEIGHT : THUMBNAIL_HEIGHT)}
          {index === 0 && (
            <View style={styles.coverBadge}>
              <Badge tone="surface" label={t('branches.photos.cover')} />
            </View>
          )}
        </Touchable>
      ))}
      {selectedPhoto && (
        <PhotoSheet
          branch={branch}
          photoKey={selectedPhoto.key}
          onClose={() => setSelectedPhoto(null)}
        >
          {renderPhoto(selectedPhoto, COVER_HEIGHT)}
        </PhotoSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  coverBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
