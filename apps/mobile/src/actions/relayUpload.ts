import type { DestinationType } from '../models/destination';
import { AppError } from '../models/failure';
import { DEFAULT_NAME_TEMPLATE } from '../models/nameTemplate';
import type { StepOf } from '../models/step';
import type { TaskItem } from '../models/taskItem';
import { readDestinationSecret } from '../storage/destinationSecrets';
import {
  getInputFile,
  type ActionContext,
  type StepReferences,
  type StepResult,
} from './action';
import { getRequestOptions, renderItemPath } from './itemRequests';

// Android reads a response only after it has sent the whole body, so a refused
// login would cost a large upload and look like a dropped connection.
const MAX_UNCHECKED_BYTES = 8 * 1024 * 1024;
const MAX_UPLOAD_BYTES = 5 * 1024 ** 3;

export function createUploadSettings(
  type: DestinationType,
  { destinations }: StepReferences
) {
  const destination = destinations.find((candidate) => candidate.type === type);
  return {
    destinationId: destination?.id ?? null,
    nameTemplate: DEFAULT_NAME_TEMPLATE,
  };
}

async function uploadItem(
  step: StepOf<'cloudUpload' | 'sftpUpload'>,
  item: TaskItem,
  context: ActionContext
): Promise<StepResult> {
  const { api, database, services, signal } = context;
  const file = getInputFile(item);
  if (file.sizeBytes > MAX_UPLOAD_BYTES) throw new AppError('uploadTooLarge');

  // Reading the destination now lets a retry use corrected credentials.
  const destination = await database.destinations.findDestination(
    step.destinationId
  );
  if (!destination) throw new AppError('destinationMissing');
  const secret = await readDestinationSecret(services.secrets, destination);
  if (!secret) throw new AppError('secretMissing');

  const login = { destination, secret };
  if (file.sizeBytes > MAX_UNCHECKED_BYTES) {
    await api.verifyDestination(login, 'check', signal);
  }
  const { directoryNames, name } = renderItemPath(
    step.nameTemplate,
    item,
    context
  );
  const { path, url } = await api.relayFile(
    login,
    file,
    [...directoryNames, name].join('/'),
    getRequestOptions(item, context)
  );
  return url
    ? { outcome: 'linked', output: { kind: 'url', url } }
    : { outcome: 'uploaded', output: { kind: 'text', text: path } };
}

/** Holds what the uploads through the server's relay have in common. */
export const RELAY_UPLOAD = {
  category: 'servers',
  inputKinds: ['image', 'file'],
  outputKind: 'url',
  skipCode: 'notFile',
  requirement: 'network',
  isPaid: true,
  runItem: uploadItem,
} as const;
