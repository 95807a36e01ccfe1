import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useCameraPermission } from '../../hooks/device/useCameraPermission';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Button, RowGroup, StatusMessage, Text } from '../ui';

interface ViewfinderProps {
  instruction: string;
  onScan: (text: string) => void;
}

/** The camera preview, or the reason why the camera cannot be used. */
export function Viewfinder({ instruction, onScan }: ViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera } = useDependencies();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [hasMountError, setHasMountError] = useState(false);

  const isDenied = permission !== undefined && permission !== 'granted';
  if (isDenied || hasMountError) return <NoCameraMessage isDenied={isDenied} />;
  return (
    <View role="group" aria-label={t('common.scanner.viewfinder')} style={styles.viewfinder}>
      {permission && isFocused && (
        <camera.QrCameraView onScan={onScan} onMountError={() => setHasMountError(true)} />
      )}
      <View style={styles.frame} />
      <View style={styles.instruction}>
        <Text variant="label" color="onPrimary" align="center">
          {instruction}
        </Text>
      </View>
    </View>
  );
}

function NoCameraMessage({ isDenied }: { isDenied: boolean }) {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();
  return (
    <RowGroup>
      <StatusMessage
        icon="videocam-off-outline"
        title={t('common.scanner.typeInstead')}
        message={t(isDenied ? 'common.scanner.denied' : 'common.scanner.unavailable')}
      >
        {isDenied && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.openSettings')}
            onPress={openSettings}
          />
        )}
      </StatusMessage>
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.gradientCard,
    overflow: 'hidden',
    backgroundColor: colors.brandDark,
  },
  frame: {
    width: '66%',
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.onPrimary,
  },
  instruction: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.photoOverlay,
  },
}));
