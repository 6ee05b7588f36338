import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '../../components/ControlledTextField';
import { DialogActions } from '../../components/DialogActions';
import { appUrlSchema } from '../../models/appUrl';
import { tileDraftSchema } from '../../models/tile';
import type { InstalledApp } from '../../services/launcherService';

const formSchema = tileDraftSchema
  .pick({ label: true })
  .extend({ appPackage: appUrlSchema });

interface CustomLinkFormProps {
  onSubmit: (app: InstalledApp) => void;
  onCancel: () => void;
}

export function CustomLinkForm({ onSubmit, onCancel }: CustomLinkFormProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { appPackage: '', label: '' },
  });
  const submitForm = handleSubmit(onSubmit);

  return (
    <>
      <ControlledTextField
        control={control}
        name="appPackage"
        label={t('editor.link.label')}
        placeholder={t('editor.link.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('label')}
      />
      <ControlledTextField
        control={control}
        name="label"
        label={t('editor.label')}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <DialogActions
        isSubmitting={formState.isSubmitting}
        submitLabel={t('editor.add.apps.addLink')}
        onSubmit={() => submitForm()}
        onCancel={onCancel}
      />
    </>
  );
}
