import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoSheet } from './PhotoSheet';
import type { BranchPhotoResponse, BranchResponse } from '../../api/generated';
import { radii, spacing } from '../../theme';
import { SalonPhoto } from '../domain/SalonPhoto';
import { Badge, Row, Touchable } from '../ui';

const ASPECT_RATIO = 3 / 2;

/** The cover at full width above the other photos in two columns. */
export function PhotoGrid({ branch }: { branch: BranchResponse }) {
  const { t } = useTranslation();
  const [selectedPhoto, setSelectedPhoto] = useState<BranchPhotoResponse | null>(null);
  const fullWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const columnWidth = Math.floor((fullWidth - spacing.md) / 2);

  const renderPhoto = ({ url }: BranchPhotoResponse, width: number) => (
    <SalonPhoto
      salonName={branch.name}
      photoUrl={url}
      width={width}
      height={width / ASPECT_RATIO}
      borderRadius={radii.card}
    />
  );

  return (
    <Row wrap>
      {branch.photos.map((photo, index) => (
        <Touchable
          key={photo.key}
          aria-label={
            index === 0
              ? t('branches.photos.cover')
              : t('branches.photos.label', { number: index + 1 })
          }
          onPress={() => setSelectedPhoto(photo)}
        >
          {renderPhoto(photo, index === 0 ? fullWidth : columnWidth)}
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
          {renderPhoto(selectedPhoto, fullWidth)}
        </PhotoSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  coverBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
