import type { Tone } from '@tiledrop/ui';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDestinationStore, useQueueStore } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useRuntime';
import { describeError } from '../../i18n/errorText';
import {
  needsHostKey,
  type DestinationFormValues,
} from '../../models/destinationForm';
import type { HostKeyChallenge } from '../../models/failure';
import { isDestinationFailure } from '../../models/task';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { logUnexpectedError, toFailure } from '../../services/failures';

type Command = 'test' | 'save';

interface CommandResult {
  tone: Tone;
  message: string;
  /** The form values, as JSON, that the result applies to. */
  valuesJson: string;
}

/** Tests or saves the form, and resumes either once a host key is trusted. */
export function useDestinationCommands(
  destinationId: string | null,
  onSaved: () => void
) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { playHaptic } = useServices();
  const { saveDestination, testConnection } = useDestinationStore(
    (state) => state
  );
  const isOnline = useQueueStore((state) => state.isOnline);
  const { control, getFieldState, getValues, handleSubmit, setValue } =
    useFormContext<DestinationFormValues>();
  const currentValuesJson = JSON.stringify(useWatch({ control }));
  const [activeCommand, setActiveCommand] = useState<Command | null>(null);
  const [result, setResult] = useState<CommandResult | null>(null);
  const [prompt, setPrompt] = useState<{
    challenge: HostKeyChallenge;
    command: Command;
  } | null>(null);
  const isResultCurrent = result?.valuesJson === currentValuesJson;

  async function saveValues(values: DestinationFormValues) {
    // The first contact pins the host key and checks the login. Neither an
    // unreachable server nor a result that is on screen prevents saving.
    const isFirstContact =
      needsHostKey(values) || getFieldState('trustedHost').isDirty;
    const isResultShown = result?.valuesJson === JSON.stringify(getValues());
    if (isOnline && isFirstContact && !isResultShown) {
      await testConnection(destinationId, values).catch((error: unknown) => {
        const failure = toFailure(error);
        if (failure.hostKeyChallenge || isDestinationFailure(failure))
          throw error;
      });
    }
    // During that request the user can edit the form, or discard it.
    if (!navigation.isFocused()) return;
    await saveDestination(destinationId, getValues());
    onSaved();
  }

  async function executeCommand(
    command: Command,
    values: DestinationFormValues
  ) {
    const valuesJson = JSON.stringify(getValues());
    const showResult = (tone: Tone, message: string) =>
      setResult({ tone, message, valuesJson });
    Keyboard.dismiss();
    setResult(null);
    try {
      if (command === 'save') {
        await saveValues(values);
      } else if (isOnline) {
        await testConnection(destinationId, values);
        playHaptic('success');
        showResult('success', t('destinations.test.succeeded'));
      } else {
        showResult('warning', t('destinations.test.offline'));
      }
    } catch (error) {
      logUnexpectedError(error);
      const challenge = toFailure(error).hostKeyChallenge;
      if (challenge) {
        setPrompt({ challenge, command });
        showResult('warning', t('destinations.test.untrusted'));
      } else {
        playHaptic('error');
        showResult('error', describeError(error));
      }
    }
  }

  async function runCommand(command: Command) {
    setActiveCommand(command);
    await handleSubmit((values) => executeCommand(command, values))();
    setActiveCommand(null);
  }

  return {
    activeCommand,
    challenge: prompt?.challenge ?? null,
    result: isResultCurrent && !prompt ? result : null,
    runCommand,
    rejectHostKey: () => setPrompt(null),
    trustHostKey() {
      if (!prompt) return;
      setValue('trustedHost', prompt.challenge, { shouldDirty: true });
      setPrompt(null);
      void runCommand(prompt.command);
    },
  };
}
