import { createStore } from 'zustand/vanilla';

import { createDestination, type Destination } from '../models/destination';
import {
  buildDestinationConfig,
  buildDestinationSecret,
  createDestinationFormSchema,
  MAX_PRIVATE_KEY_BYTES,
  type DestinationFormValues,
} from '../models/destinationForm';
import { AppError, type HostKeyChallenge } from '../models/failure';
import type { Runtime } from '../runtime/createRuntime';
import {
  readDestinationSecret,
  writeDestinationSecret,
} from '../storage/destinationSecrets';
import { pickTextFile } from '../storage/pickTextFile';

export interface DestinationState {
  destinations: Destination[];
  loadDestinations(): Promise<void>;
  /** Creates a destination if `id` is null. */
  saveDestination(
    id: string | null,
    values: DestinationFormValues
  ): Promise<Destination>;
  deleteDestination(id: string): Promise<void>;
  /**
   * Uploads and deletes an empty file, and saves nothing. If the user has to
   * confirm a host key, the rejection's failure has a `hostKeyChallenge`.
   */
  testConnection(
    id: string | null,
    values: DestinationFormValues
  ): Promise<void>;
  /** Pins the presented key on the saved destination. */
  trustHostKey(challenge: HostKeyChallenge): Promise<void>;
  /** Returns the text of a key file, or null if the user cancels. */
  pickPrivateKey(): Promise<string | null>;
}

export function createDestinationStore({ api, database, services }: Runtime) {
  async function buildLogin(
    id: string | null,
    typedValues: DestinationFormValues
  ) {
    const saved = await database.destinations.findDestination(id);
    const values = createDestinationFormSchema(saved).parse(typedValues);
    const savedSecret =
      saved && (await readDestinationSecret(services.secrets, saved));
    const secret = buildDestinationSecret(values, savedSecret ?? {});
    // A phone restored from a backup has the row but not the keychain entry.
    if (!(secret.secretAccessKey ?? secret.password ?? secret.privateKey)) {
      throw new AppError('secretMissing');
    }
    const config = buildDestinationConfig(values);
    return {
      destination: createDestination(
        id ?? services.generateUuid(),
        config,
        true
      ),
      secret,
    };
  }

  return createStore<DestinationState>((set, get) => ({
    destinations: [],

    async loadDestinations() {
      set({ destinations: await database.destinations.listDestinations() });
    },

    async saveDestination(id, values) {
      const { destination, secret } = await buildLogin(id, values);
      // A keychain cannot be listed, so a new secret needs its row first.
      if (id === null) {
        await database.destinations.saveDestination({
          ...destination,
          hasSecret: false,
        });
      }
      try {
        // A keychain failure rolls the changes back.
        await database.runTransaction(async ({ destinations }) => {
          await destinations.saveDestination(destination);
          await writeDestinationSecret(services.secrets, destination, secret);
        });
      } catch (error) {
        if (id === null) await get().deleteDestination(destination.id);
        throw error;
      }
      await get().loadDestinations();
      return destination;
    },

    async deleteDestination(id) {
      await database.runTransaction(async ({ destinations }) => {
        const destination = await destinations.findDestination(id);
        if (!destination) return;
        await destinations.deleteDestination(id);
        await services.secrets.deleteSecret(destination.secretRef);
      });
      await get().loadDestinations();
    },

    async testConnection(id, values) {
      await api.verifyDestination(await buildLogin(id, values), 'probe');
    },

    async trustHostKey({ destinationId, host, port, presentedKey }) {
      const saved = await database.destinations.findDestination(destinationId);
      if (saved?.type !== 'sftp' || saved.host !== host || saved.port !== port)
        return;
      await database.destinations.saveDestination({
        ...saved,
        hostKey: presentedKey,
      });
      await get().loadDestinations();
    },

    pickPrivateKey: () =>
      pickTextFile(services, MAX_PRIVATE_KEY_BYTES, 'keyFileTooLarge'),
  }));
}

export type DestinationStore = ReturnType<typeof createDestinationStore>;
