import type { ApiClient } from '../api/apiClient';
import type { Database } from '../database/database';
import type { Destination } from '../models/destination';
import { AppError, type FailureCode } from '../models/failure';
import type { FileItem, InputItem } from '../models/inputItem';
import type { ItemKind } from '../models/itemKind';
import type { ResizePreset } from '../models/preset';
import type { ActionType, StepOf } from '../models/step';
import type { Task } from '../models/task';
import type { ItemNote, ItemOutcome, TaskItem } from '../models/taskItem';
import type { Services } from '../services/services';
import type { AppStorage } from '../storage/storage';
import type { ImageProcessor } from './images/imageProcessor';

export interface ActionDependencies {
  services: Services;
  database: Database;
  storage: AppStorage;
  api: ApiClient;
  imageProcessor: ImageProcessor;
}

export interface ActionContext extends ActionDependencies {
  task: Task;
  signal: AbortSignal;
  /** Takes the progress of the current item or batch, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface StepResult {
  outcome: ItemOutcome;
  /** Feeds the next step. Null ends the item's way through the task. */
  output: InputItem | null;
  notes?: ItemNote[];
}

/** Lists the records that a step can refer to. */
export interface StepReferences {
  presets: readonly ResizePreset[];
  destinations: readonly Destination[];
}

export type ItemBatch = readonly [TaskItem, ...TaskItem[]];

interface ActionTraits<Type extends ActionType> {
  /** The section of the catalogue. Null keeps the action out of it. */
  category: 'images' | 'share' | 'files' | 'servers' | null;
  color: string;
  inputKinds: readonly ItemKind[];
  /** `input` means that each output is of the same kind as its input. */
  outputKind: ItemKind | 'input' | null;
  /** Explains why an item of another kind is skipped. */
  skipCode: FailureCode;
  requirement?: 'network' | 'foreground';
  isPaid?: boolean;
  createStep(references: StepReferences): StepOf<Type>;
  /** Replaces a dropped item with the items that the action takes from it. */
  expandItem?(item: InputItem): InputItem[];
}

interface ItemAction<Type extends ActionType> extends ActionTraits<Type> {
  runItem(
    step: StepOf<Type>,
    item: TaskItem,
    context: ActionContext
  ): Promise<StepResult>;
}

interface BatchAction<Type extends ActionType> extends ActionTraits<Type> {
  /** An output replaces the first item, and the other items end as `archived`. */
  runBatch(
    step: StepOf<Type>,
    items: ItemBatch,
    context: ActionContext
  ): Promise<StepResult>;
}

/** A run can be repeated after a kill, so it must not duplicate its effects. */
export type Action<Type extends ActionType> =
  ItemAction<Type> | BatchAction<Type>;

export function getInputFile({ current }: TaskItem): FileItem {
  if (current.kind !== 'file') throw new AppError('notFile');
  return current;
}
