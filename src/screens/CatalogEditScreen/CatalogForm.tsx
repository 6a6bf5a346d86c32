import { useCatalogEditor, type CatalogTarget } from '@vitrine/client';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ConflictSheet } from '../../components/conflicts/ConflictSheet';
import { SaveBar } from '../../components/forms/SaveBar';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useRootNavigation } from '../../navigation/routes';
import { CatalogPhotoField } from './CatalogPhotoField';
import { CatalogTextFields } from './CatalogTextFields';
import { LikelyDuplicates } from './LikelyDuplicates';

interface CatalogFormProps {
  target: CatalogTarget;
  onSaved: () => void;
}

export function CatalogForm({ target, onSaved }: CatalogFormProps) {
  const navigation = useRootNavigation();
  const editor = useCatalogEditor({ target, onSaved, onDiscarded: navigation.goBack });
  const { wording, photo } = editor;

  const duplicatesBanner = editor.isNewDoll && 'status' in target && (
    <LikelyDuplicates form={editor.form} status={target.status} onAdded={editor.discard} />
  );
  const photoRetryBanner = photo.isRetryOffered && (
    <Banner
      tone="danger"
      icon="cloud-upload-outline"
      title={photo.errorMessage ?? undefined}
      message="Everything else is saved."
    />
  );

  return (
    <Screen>
      <ScreenHeader title={wording.title} leading="close" onLeadingPress={navigation.goBack} />
      <ScreenScrollView>
        <Banner icon="people-outline" title={wording.bannerTitle} message={wording.bannerMessage} />
        <Card>
          <CatalogPhotoField editor={editor} />
          <CatalogTextFields form={editor.form} isEditable={!editor.isSaving} />
        </Card>
      </ScreenScrollView>
      <SaveBar
        label={photo.isRetryOffered ? 'Retry photo upload' : wording.saveLabel}
        editor={editor}
        banner={duplicatesBanner || photoRetryBanner}
      />
      <ConflictSheet editor={editor} />
      <UnsavedChangesGuard hasUnsavedChanges={editor.hasUnsavedChanges} />
    </Screen>
  );
}
