import {
  destinationSecretSchema,
  type Destination,
  type DestinationSecret,
} from '../models/destination';
import type { SecretService } from '../services/secretService';

export async function readDestinationSecret(
  secrets: SecretService,
  destination: Destination
): Promise<DestinationSecret | null> {
  const text = await secrets.getSecret(destination.secretRef);
  return text === null ? null : destinationSecretSchema.parse(JSON.parse(text));
}

export function writeDestinationSecret(
  secrets: SecretService,
  destination: Destination,
  secret: DestinationSecret
): Promise<void> {
  return secrets.setSecret(destination.secretRef, JSON.stringify(secret));
}
