import { Button, ButtonRow, Notice } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

interface DialogActionsProps {
  submitLabel: string;
  isSubmitting: boolean;
  /** The reason that the last submission failed. */
  error?: string;
  onSubmit: () => void;
  onCancel: () => void;
}

export function DialogActions({
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
  onCancel,
}: DialogActionsProps) {
  const { t } = useTranslation();
  return (
    <>
      {error ? <Notice tone="error" message={error} /> : null}
      <ButtonRow>
        <Button
          variant="neutral"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      </ButtonRow>
    </>
  );
}
