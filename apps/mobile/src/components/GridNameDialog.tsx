import { zodResolver } from '@hookform/resolvers/zod';
import { Dialog } from '@tiledrop/ui';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStores } from '../hooks/useRuntime';
import { describeError } from '../i18n/errorText';
import { gridFormSchema, type Grid } from '../models/grid';
import { MAX_NAME_LENGTH } from '../models/validation';
import { logUnexpectedError } from '../services/failures';
import { suggestGridName } from '../stores/gridStore';
import { ControlledTextField } from './ControlledTextField';
import { DialogActions } from './DialogActions';

interface GridNameFormProps {
  /** The grid to rename. Without it, the form creates a grid. */
  grid?: Grid | null;
  onClose: () => void;
  onCreated?: (gridId: string) => void;
}

function GridNameForm({ grid, onClose, onCreated }: GridNameFormProps) {
  const { t } = useTranslation();
  const { grids, createGrid, renameGrid } = useStores().grids.getState();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(gridFormSchema),
    defaultValues: { name: grid?.name ?? suggestGridName(grids) },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      if (grid) {
        await renameGrid(grid.id, name);
      } else {
        const gridId = await createGrid(name);
        onCreated?.(gridId);
      }
      onClose();
    } catch (error) {
      logUnexpectedError(error);
      setError('root', { message: describeError(error) });
    }
  });

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label={t('grids.name')}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <DialogActions
        submitLabel={t(grid ? 'common.save' : 'grids.create')}
        isSubmitting={formState.isSubmitting}
        error={formState.errors.root?.message}
        onSubmit={() => void submitForm()}
        onCancel={onClose}
      />
    </>
  );
}

export function GridNameDialog({
  isOpen,
  ...formProps
}: GridNameFormProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t(formProps.grid ? 'grids.renameTitle' : 'grids.new')}
    >
      <GridNameForm {...formProps} />
    </Dialog>
  );
}
