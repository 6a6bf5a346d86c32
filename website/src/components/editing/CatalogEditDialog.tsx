import { PHOTO_NOT_UPLOADED_MESSAGE, useCatalogEditor, type CatalogTarget } from '@vitrine/client';
import type { CatalogDoll } from '@vitrine/domain';
import { peopleOutline } from 'ionicons/icons';
import { Banner } from '../Banner';
import styles from './CatalogEditDialog.module.css';
import { CatalogPhotoField } from './CatalogPhotoField';
import { EditorDialog, FieldGrid, FullWidthField } from './EditorDialog';
import { FormField, SuggestingFormField } from './FormField';
import { LikelyDuplicates } from './LikelyDuplicates';

interface CatalogEditDialogProps {
  target: CatalogTarget;
  onSaved: (doll: CatalogDoll) => void;
  onClose: () => void;
}

export function CatalogEditDialog({ target, onSaved, onClose }: CatalogEditDialogProps) {
  const editor = useCatalogEditor({ target, onSaved, onDiscarded: onClose });
  const { wording, photo } = editor;
  const { control } = editor.form;
  const formProps = { control, readOnly: editor.isSaving };

  return (
    <EditorDialog
      editor={editor}
      size="large"
      title={wording.title}
      saveLabel={photo.isRetryOffered ? 'Retry photo upload' : wording.saveLabel}
      onClose={onClose}
    >
      {photo.isRetryOffered ? (
        <Banner tone="danger" title={PHOTO_NOT_UPLOADED_MESSAGE}>
          Everything else is saved.
        </Banner>
      ) : (
        <Banner icon={peopleOutline} title={wording.bannerTitle}>
          {wording.bannerMessage}
        </Banner>
      )}
      <div className={styles.columns}>
        <CatalogPhotoField photo={photo} />
        <FieldGrid>
          <FullWidthField>
            <FormField {...formProps} name="title" isRequired data-autofocus />
          </FullWidthField>
          <SuggestingFormField {...formProps} name="brand" isRequired />
          <SuggestingFormField {...formProps} name="line" />
          {'status' in target && editor.isNewDoll && (
            <FullWidthField>
              <LikelyDuplicates control={control} status={target.status} onAdded={editor.discard} />
            </FullWidthField>
          )}
          <SuggestingFormField {...formProps} name="type" />
          <FormField {...formProps} name="year" inputMode="numeric" />
          <FormField {...formProps} name="edition" />
          <SuggestingFormField {...formProps} name="country" />
          <SuggestingFormField {...formProps} name="manufacturer" />
          <FormField {...formProps} name="stockNumber" />
          <FullWidthField>
            <FormField {...formProps} name="notes" />
          </FullWidthField>
        </FieldGrid>
      </div>
    </EditorDialog>
  );
}
