import { brandColorSchema, brandingSchema } from '@kinlatch/domain/contracts/organisations';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField, NAME_INPUT_PROPS } from '../../components/forms/FormTextField';
import { Row } from '../../components/layout/Stack';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useSession } from '../../hooks/useSession';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { toPhotoUri } from '../../services/photos/photo-cache';
import { FormScreen } from '../shared/FormScreen';
import { PhotoField } from '../shared/PhotoField';
import { BrandPreview } from './BrandPreview';
import { SwatchPicker } from './SwatchPicker';

function parseHexColor(text: string): string {
  return `#${text.trim().replace(/^#/, '')}`;
}

export function BrandingScreen(): ReactElement {
  const { t } = useTranslation();
  const reportSuccess = useSuccessFeedback();
  const { organisation } = useSession();
  const updateOrganisation = useAction('updateOrganisation');
  const { control, handleSubmit, setValue, formState } = useValidatedForm(brandingSchema, {
    name: organisation.name,
    brandColor: organisation.brandColor,
    logo: null,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const [name, typedColor, logo] = useWatch({ control, name: ['name', 'brandColor', 'logo'] });
  const brandColor = brandColorSchema.safeParse(typedColor).data;
  const storedLogoUri = usePhotoUri(logo ? null : organisation.logoPhotoId);
  const logoUri = logo?.kind === 'replace' ? toPhotoUri(logo.jpegBase64) : storedLogoUri;

  const submitBranding = handleSubmit(async values => {
    if ((await updateOrganisation.run(values)).isSuccess) {
      reportSuccess(t('settings.branding.saved'));
      leaveScreen();
    }
  });

  return (
    <FormScreen
      title={t('settings.branding.title')}
      request={updateOrganisation}
      onSubmit={submitBranding}
    >
      <BrandPreview
        name={name}
        brandColor={brandColor ?? organisation.brandColor}
        logoUri={logoUri}
      />
      <Row gap={16} justify="center" isWrapping>
        <PhotoField
          control={control}
          name="logo"
          shape="square"
          currentPhotoId={organisation.logoPhotoId}
          label={t(logoUri ? 'settings.branding.changeLogo' : 'settings.branding.addLogo')}
        />
        <View style={styles.name}>
          <FormTextField
            {...NAME_INPUT_PROPS}
            control={control}
            name="name"
            label={t('settings.branding.name')}
          />
        </View>
      </Row>
      <SwatchPicker
        value={brandColor ?? typedColor}
        onChange={color =>
          setValue('brandColor', color, { shouldDirty: true, shouldValidate: true })
        }
      />
      <FormTextField
        control={control}
        name="brandColor"
        label={t('settings.branding.hex')}
        hint={t('settings.branding.hexHint')}
        parseText={parseHexColor}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } });
