import { Button, ButtonRow, Notice } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { HostKeySheet } from '../../components/HostKeySheet';
import { useDestinationCommands } from './useDestinationCommands';

interface DestinationActionsProps {
  destinationId: string | null;
  isFinished: boolean;
  onSaved: () => void;
}

export function DestinationActions({
  destinationId,
  isFinished,
  onSaved,
}: DestinationActionsProps) {
  const { t } = useTranslation();
  const {
    activeCommand,
    challenge,
    result,
    rejectHostKey,
    runCommand,
    trustHostKey,
  } = useDestinationCommands(destinationId, onSaved);
  const isTesting = activeCommand === 'test';
  const isSaving = activeCommand === 'save' || isFinished;

  return (
    <>
      {result && <Notice tone={result.tone} message={result.message} />}
      <ButtonRow>
        <Button
          variant="tonal"
          label={t(
            isTesting ? 'destinations.test.running' : 'destinations.test.action'
          )}
          isLoading={isTesting}
          isDisabled={isSaving}
          onPress={() => runCommand('test')}
        />
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          isDisabled={isTesting}
          onPress={() => runCommand('save')}
        />
      </ButtonRow>
      <HostKeySheet
        challenge={challenge}
        onClose={rejectHostKey}
        onConfirm={trustHostKey}
      />
    </>
  );
}
