import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { BranchResponse } from '../../api/generated';
import { useRemoveBranchPhoto, useSetBranchCover } from '../../hooks/branchPhotos';
import { showSuccessToast } from '../../services/toasts';
import { SubmitButton } from '../forms/SubmitButton';
import { DestructiveButton } from '../merchant/DestructiveButton';
import { Sheet } from '../ui';

interface PhotoSheetProps {
  branch: BranchResponse;
  photoKey: string;
  onClose: () => void;
}

export function PhotoSheet({
  branch,
  photoKey,
  onClose,
  children,
}: PropsWithChildren<PhotoSheetProps>) {
  const { t } = useTranslation();
  const setCover = useSetBranchCover(branch.id);
  const removePhoto = useRemoveBranchPhoto(branch.id);
  const isCover = branch.photos[0]?.key === photoKey;

  function reportResult(result: 'coverChanged' | 'removed') {
    onClose();
    showSuccessToast(t(`branches.photos.${result}`));
  }

  return (
    <Sheet title={t(`branches.photos.${isCover ? 'cover' : 'photo'}`)} onClose={onClose}>
      {children}
      {!isCover && (
        <SubmitButton
          label={t('branches.photos.makeCover')}
          isLoading={setCover.isPending}
          onPress={() =>
            setCover.mutate(photoKey, { onSuccess: () => reportResult('coverChanged') })
          }
        />
      )}
      <DestructiveButton
        label={t('branches.photos.remove')}
        title={t('branches.photos.removeTitle')}
        message={t('branches.photos.removeMessage')}
        mutation={removePhoto}
        targetId={photoKey}
        onSuccess={() => reportResult('removed')}
      />
    </Sheet>
  );
}
