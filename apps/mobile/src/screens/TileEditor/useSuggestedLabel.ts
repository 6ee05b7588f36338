import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { StepReferences } from '../../actions/action';
import { suggestTileLabel } from '../../actions/tileDefaults';
import { useStepReferences } from '../../hooks/selectorHooks';
import { useServices } from '../../hooks/useRuntime';
import { i18n } from '../../i18n';
import { MAX_LABEL_LENGTH, type TileDraft } from '../../models/tile';
import { truncateText } from '../../models/validation';
import type { FileService } from '../../services/fileService';

function suggestFirstStepLabel(
  { kind, steps: [step] }: TileDraft,
  references: StepReferences,
  files: FileService
): string {
  if (!step) return '';
  if (!('targetUri' in step) || !step.targetUri) {
    return suggestTileLabel(step, references);
  }
  const name = files.getDisplayPath(step.targetUri).at(-1) ?? '';
  return truncateText(
    kind === 'directory'
      ? name
      : i18n.t(`actions.taskTitles.${step.type}`, { name }),
    MAX_LABEL_LENGTH
  );
}

/** Names a chain's last step too, which decides where its output goes. */
function suggestDraftLabel(
  draft: TileDraft,
  references: StepReferences,
  files: FileService
): string {
  const label = suggestFirstStepLabel(draft, references, files);
  const lastStep = draft.steps.slice(1).at(-1);
  if (!lastStep) return label;
  const suffix = ` › ${i18n.t(`actions.types.${lastStep.type}.label`)}`;
  return truncateText(label, MAX_LABEL_LENGTH - suffix.length) + suffix;
}

/** Updates the label with the settings, unless the user has typed their own. */
export function useSuggestedLabel(
  { getValues, setValue }: UseFormReturn<TileDraft>,
  draft: TileDraft
) {
  const { files } = useServices();
  const suggestion = suggestDraftLabel(draft, useStepReferences(), files);
  const previousSuggestion = useRef(suggestion);

  useEffect(() => {
    const label = getValues('label');
    if (label === previousSuggestion.current && label !== suggestion) {
      setValue('label', suggestion, { shouldDirty: true });
    }
    previousSuggestion.current = suggestion;
  }, [suggestion, getValues, setValue]);
}
