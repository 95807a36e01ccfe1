import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { UserResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useAction } from '../../hooks/common/useAction';
import {
  useRemoveStaffPhoto,
  useSaveStaffPhoto,
  useSetStaffVisibility,
} from '../../hooks/queries/profile';
import { showErrorToast, showSuccessToast } from '../../services/toasts';
import { useColors } from '../../theme';
import { OwnAvatar } from '../domain/StaffAvatar';
import { RemovableItemSheet } from '../forms/RemovableItemSheet';
import { SubmitButton } from '../forms/SubmitButton';
import { Column, GroupHeading, ListRow, RowGroup, SwitchRow } from '../ui';

const PREVIEW_SIZE = 144;

/** The signed-in staff member's photo, and whether the salon's public page lists them. */
export function StaffProfileSection({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const { isStylist } = useEmployment();
  return (
    <>
      <GroupHeading title={t('account.staffProfile.heading')} />
      <RowGroup>
        <PhotoRow user={user} />
        {isStylist && <VisibilityRow />}
      </RowGroup>
    </>
  );
}

function PhotoRow({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { photoPicker } = useDependencies();
  const { photoUrl } = useEmployment();
  const savePhoto = useSaveStaffPhoto();
  const removePhoto = useRemoveStaffPhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function reportResult(result: 'photoSaved' | 'photoRemoved') {
    setIsSheetOpen(false);
    showSuccessToast(t(`account.staffProfile.${result}`));
  }

  const pickPhoto = useAction(async () => {
    const photo = await photoPicker.pickPhoto();
    if (!photo) return;
    await savePhoto.mutateAsync(photo);
    reportResult('photoSaved');
  });
  const editPhoto = photoUrl ? () => setIsSheetOpen(true) : pickPhoto.runAction;

  return (
    <>
      <ListRow
        icon="camera-outline"
        title={t(`account.staffProfile.${photoUrl ? 'photo' : 'addPhoto'}`)}
        subtitle={t('account.staffProfile.photoDetail')}
        trailing={pickPhoto.isPending && <ActivityIndicator color={colors.accent} />}
        onPress={pickPhoto.isPending ? undefined : editPhoto}
      />
      {isSheetOpen && (
        <RemovableItemSheet
          title={t('account.staffProfile.photo')}
          removal={removePhoto}
          confirmation={{
            title: t('account.staffProfile.removeTitle'),
            message: t('account.staffProfile.removeMessage'),
            confirmLabel: t('account.staffProfile.removePhoto'),
          }}
          onRemoved={() => reportResult('photoRemoved')}
          onClose={() => setIsSheetOpen(false)}
        >
          <Column align="center">
            <OwnAvatar user={user} size={PREVIEW_SIZE} />
          </Column>
          <SubmitButton
            label={t('account.staffProfile.changePhoto')}
            isLoading={pickPhoto.isPending}
            onPress={pickPhoto.runAction}
          />
        </RemovableItemSheet>
      )}
    </>
  );
}

function VisibilityRow() {
  const { t } = useTranslation();
  const { isPublic } = useEmployment();
  const { mutate, isPending, variables } = useSetStaffVisibility();
  return (
    <SwitchRow
      icon="storefront-outline"
      title={t('account.staffProfile.visibility')}
      subtitle={t('account.staffProfile.visibilityDetail')}
      value={isPublic}
      pendingValue={isPending ? variables : undefined}
      onChange={(value) => mutate(value, { onError: showErrorToast })}
    />
  );
}
