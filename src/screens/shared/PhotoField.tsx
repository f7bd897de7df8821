import { type PhotoChange, photoChangeSchema } from '@kinlatch/domain/schemas/fields';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Touchable } from '../../components/buttons/Touchable';
import { useToast } from '../../components/feedback/ToastProvider';
import { type FormFieldProps, useFormField } from '../../components/forms/use-form-field';
import { Stack } from '../../components/layout/Stack';
import { Avatar, type AvatarProps } from '../../components/media/Avatar';
import { IconTile } from '../../components/media/IconTile';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { Text } from '../../components/text/Text';
import { usePermission } from '../../hooks/usePermission';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import type { PhotoSource } from '../../services/device/picker-services';
import { toPhotoUri } from '../../services/photos/photo-cache';

const PHOTO_SIZE = 96;

interface PhotoFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>, Pick<AvatarProps, 'shape'> {
  /** The stored photo, shown until the user changes it. */
  currentPhotoId: string | null;
  /** The stored photo, when it comes from an action instead of Firestore. */
  currentPhotoUri?: string | null;
  /** Replaces "Add photo" and "Change photo". */
  label?: string;
}

/** A form field whose value is a PhotoChange. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  currentPhotoId,
  currentPhotoUri = null,
  shape,
  label,
}: PhotoFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const camera = usePermission('camera');
  const showToast = useToast();
  const { value: change, onChange } = useFormField<PhotoChange, Values, Output>({ control, name });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const storedUri = usePhotoUri(currentPhotoId) ?? currentPhotoUri;
  const changedUri = change?.kind === 'replace' ? toPhotoUri(change.jpegBase64) : null;
  const photoUri = change === null ? storedUri : changedUri;
  const buttonLabel = label ?? t(photoUri ? 'common.photo.change' : 'common.photo.add');

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const settingsAction = { label: t('common.openSettings'), onPress: camera.openSettings };
    if (source === 'camera' && (await camera.requestPermission()) !== 'granted') {
      showToast({ message: t('common.photo.cameraDenied'), isError: true, action: settingsAction });
      return;
    }
    try {
      const jpegBase64 = await photoPicker.pickPhoto(source);
      const result =
        jpegBase64 === null ? null : photoChangeSchema.safeParse({ kind: 'replace', jpegBase64 });
      if (result?.success) {
        onChange(result.data);
      } else if (result) {
        showToast({ message: t('common.validation.photoTooLarge'), isError: true });
      }
    } catch {
      showToast({ message: t('common.photo.failed'), isError: true, action: settingsAction });
    }
  }

  return (
    <Stack align="center">
      <Touchable label={buttonLabel} onPress={() => setIsMenuOpen(true)}>
        <Stack gap={8} align="center">
          {photoUri ? (
            <Avatar name="" photoUri={photoUri} size={PHOTO_SIZE} shape={shape} />
          ) : (
            <IconTile icon={Camera} size={PHOTO_SIZE} />
          )}
          <Text variant="secondary" weight="semibold" color="primary">
            {buttonLabel}
          </Text>
        </Stack>
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title={buttonLabel}
          onClose={() => setIsMenuOpen(false)}
          items={[
            { label: t('common.photo.take'), icon: Camera, onPress: () => pickPhoto('camera') },
            { label: t('common.photo.choose'), icon: Images, onPress: () => pickPhoto('library') },
            photoUri !== null && {
              label: t('common.photo.remove'),
              icon: Trash,
              isDestructive: true,
              onPress: () => onChange({ kind: 'remove' }),
            },
          ]}
        />
      )}
    </Stack>
  );
}
