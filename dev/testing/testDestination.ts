import type { DestinationType } from '@tiledrop/mobile/src/models/destination';
import { createDestinationFormValues } from '@tiledrop/mobile/src/models/destinationForm';

export const TEST_SECRET = 'correct-horse-battery-staple';

export function createTestDestinationValues(type: DestinationType) {
  return {
    ...createDestinationFormValues(type),
    name: 'Home server',
    urlBase: 'https://files.example',
    host: 'files.example.org',
    user: 'deploy',
    password: TEST_SECRET,
    region: 'eu-west-2',
    bucket: 'photos',
    accessKeyId: 'test-access-key',
    secretAccessKey: TEST_SECRET,
  };
}
