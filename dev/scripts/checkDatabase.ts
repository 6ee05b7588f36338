// Runs before `npm test`, which would otherwise report an unreachable
// PostgreSQL only after Jest, and once for every Go test.
import { createTemporaryDatabase, dropDatabase } from './database';
import { printError } from './setupError';

createTemporaryDatabase()
  .then(dropDatabase)
  .catch((error: unknown) => {
    printError(error);
    process.exitCode = 1;
  });
