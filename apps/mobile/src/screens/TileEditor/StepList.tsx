import { Field } from '@tiledrop/ui';
import {
  useController,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listNextActionTypes } from '../../actions/chain';
import { getAction } from '../../actions/registry';
import { useStepReferences } from '../../hooks/selectorHooks';
import { describeValidation } from '../../i18n/errorText';
import type { Step } from '../../models/step';
import type { TileDraft } from '../../models/tile';
import { AddStepButton } from './AddStepButton';
import { StepCard } from './StepCard';
import type { StepFieldName } from './stepFieldProps';
import { StepFields } from './StepFields';
import { TransferModeField } from './TransferModeField';

/**
 * Edits the tile's action and the steps after it. They are one form field
 * because each step's validity depends on its neighbours.
 */
export function StepList({ form }: { form: UseFormReturn<TileDraft> }) {
  const { t } = useTranslation();
  const references = useStepReferences();
  const { field } = useController({ control: form.control, name: 'steps' });
  const formState = useFormState({ control: form.control });
  const steps = field.value;
  const [firstStep, ...laterSteps] = steps;
  const nextActionTypes = listNextActionTypes(steps);

  const createHandlers = (stepIndex: number) => ({
    onChange: (changedStep: Step) =>
      field.onChange(
        steps.map((step, index) => (index === stepIndex ? changedStep : step))
      ),
    getError: (fieldName: StepFieldName) =>
      describeValidation(
        form.getFieldState(`steps.${stepIndex}.${fieldName}`, formState).error
          ?.message
      ),
  });

  const removeStep = (stepIndex: number) =>
    field.onChange(steps.filter((_, index) => index !== stepIndex));

  if (!firstStep) return null;
  return (
    <>
      {'targetUri' in firstStep && (
        <TransferModeField step={firstStep} {...createHandlers(0)} />
      )}
      <StepFields step={firstStep} {...createHandlers(0)} />
      {(laterSteps.length > 0 || nextActionTypes.length > 0) && (
        <Field label={t('editor.steps.label')}>
          {laterSteps.map((step, offset) => (
            <StepCard
              key={offset}
              step={step}
              stepNumber={offset + 2}
              onRemove={() => removeStep(offset + 1)}
              {...createHandlers(offset + 1)}
            />
          ))}
          <AddStepButton
            actionTypes={nextActionTypes}
            onSelect={(type) =>
              field.onChange([...steps, getAction(type).createStep(references)])
            }
          />
        </Field>
      )}
    </>
  );
}
