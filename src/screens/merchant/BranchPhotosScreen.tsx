import { useTranslation } from 'react-i18next';

import type { BranchResponse } from '../../api/generated';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { PhotoGrid } from '../../components/salon/branches/PhotoGrid';
import { RecordLoader } from '../../components/salon/RecordLoader';
import { Screen, StackHeader, StatusMessage, Text } from '../../components/ui';
import { MAX_PHOTOS_PER_BRANCH } from '../../config/generatedLimits';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useAction } from '../../hooks/common/useAction';
import { useAddBranchPhoto, useBranches } from '../../hooks/queries/branches';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';

export function BranchPhotosScreen({ route }: RootScreenProps<'BranchPhotos'>) {
  const { t } = useTranslation();
  const query = useBranches();
  return (
    <RecordLoader
      kind="branches"
      title={t('branches.photos.title')}
      query={query}
      recordId={route.params.branchId}
    >
      {(branch) => <BranchPhotos branch={branch} />}
    </RecordLoader>
  );
}

function BranchPhotos({ branch }: { branch: BranchResponse }) {
  const { t } = useTranslation();
  const { photoPicker } = useDependencies();
  const addPhoto = useAddBranchPhoto(branch.id);
  const photoCount = branch.photos.length;

  const pickPhoto = useAction(async () => {
    const photo = await photoPicker.pickPhoto();
    if (!photo) return;
    await addPhoto.mutateAsync(photo);
    showSuccessToast(t('branches.photos.added'));
  });

  return (
    <Screen
      header={<StackHeader title={branch.name} />}
      footer={
        photoCount < MAX_PHOTOS_PER_BRANCH && (
          <SubmitButton
            icon="add"
            label={t('branches.photos.add')}
            isLoading={pickPhoto.isPending}
            onPress={pickPhoto.runAction}
          />
        )
      }
    >
      {photoCount > 0 ? (
        <>
          <PhotoGrid branch={branch} />
          <Text variant="secondary" align="center">
            {t('branches.photos.count', { photoCount, maximum: MAX_PHOTOS_PER_BRANCH })}
          </Text>
        </>
      ) : (
        <StatusMessage
          illustration="salon"
          title={t('branches.photos.emptyTitle')}
          message={t('branches.photos.emptyMessage', { maximum: MAX_PHOTOS_PER_BRANCH })}
        />
      )}
    </Screen>
  );
}
