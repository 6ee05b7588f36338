import type { ActionType, Step, StepOf } from '../../models/step';

export type StepFieldName =
  | 'appPackage'
  | 'destinationId'
  | 'format'
  | 'nameTemplate'
  | 'presetId'
  | 'targetUri'
  | 'type';

/** Holds the props of the controls that edit one step. */
export interface StepFieldProps<Type extends ActionType = ActionType> {
  step: StepOf<Type>;
  onChange: (step: Step) => void;
  /** Returns the translated validation error of one of the step's fields. */
  getError: (fieldName: StepFieldName) => string | undefined;
}
