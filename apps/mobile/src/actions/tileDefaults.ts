import { i18n } from '../i18n';
import type { InputItem } from '../models/inputItem';
import { getItemText } from '../models/itemKind';
import { findWebUrls } from '../models/link';
import { DEFAULT_NAME_TEMPLATE } from '../models/nameTemplate';
import type { ActionType, Step } from '../models/step';
import { MAX_LABEL_LENGTH, type TileDraft } from '../models/tile';
import { truncateText } from '../models/validation';
import type { StepReferences } from './action';
import { getAction } from './registry';

export type TileSource =
  | { kind: 'action'; actionType: ActionType }
  /** `appPackage` is a package name or a URL. */
  | { kind: 'app'; appPackage: string; label: string }
  | { kind: 'directory'; uri: string; name: string };

/** Returns a label that describes `step`, such as `800 × 600` or `To PNG`. */
export function suggestTileLabel(
  step: Step,
  { presets, destinations }: StepReferences
): string {
  let label: string | undefined;
  if (step.type === 'convertImage') {
    label = i18n.t('actions.convertLabel', {
      format: i18n.t(`actions.formats.${step.format}`),
    });
  } else if ('presetId' in step) {
    label = presets.find(({ id }) => id === step.presetId)?.name;
  } else if ('destinationId' in step) {
    label = destinations.find(({ id }) => id === step.destinationId)?.name;
  }
  return truncateText(
    label ?? i18n.t(`actions.types.${step.type}.label`),
    MAX_LABEL_LENGTH
  );
}

function createFirstStep(source: TileSource, references: StepReferences): Step {
  switch (source.kind) {
    case 'action':
      return getAction(source.actionType).createStep(references);
    case 'app':
      return { type: 'open', appPackage: source.appPackage };
    case 'directory':
      return {
        type: 'copy',
        targetUri: source.uri,
        nameTemplate: DEFAULT_NAME_TEMPLATE,
      };
  }
}

function getSourceName(source: TileSource): string {
  if (source.kind === 'action') return '';
  return source.kind === 'app' ? source.label : source.name;
}

export function buildTileDraft(
  source: TileSource,
  references: StepReferences
): TileDraft {
  const step = createFirstStep(source, references);
  return {
    kind: source.kind,
    label:
      truncateText(getSourceName(source), MAX_LABEL_LENGTH) ||
      suggestTileLabel(step, references),
    iconColor: getAction(step.type).color,
    iconSymbol: null,
    iconEmoji: null,
    steps: [step],
    linkFormat: null,
  };
}

/** Returns the settings of a shortening that no tile started. */
export function buildShortenDraft(): TileDraft {
  return buildTileDraft(
    { kind: 'action', actionType: 'shortenUrl' },
    { presets: [], destinations: [] }
  );
}

/** Returns the tiles that a drop on Add to Grid makes: directories and links. */
export function listTileSources(items: readonly InputItem[]): TileSource[] {
  return items.flatMap((item): TileSource[] =>
    item.kind === 'directory'
      ? [item]
      : findWebUrls(getItemText(item) ?? '').map((url) => ({
          kind: 'app',
          appPackage: url,
          label: new URL(url).hostname.replace(/^www\./, ''),
        }))
  );
}
