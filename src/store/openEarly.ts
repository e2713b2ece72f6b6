import { withDatabase } from './database';

// A failure shows when the launch reads the stations.
withDatabase(async () => undefined).catch(() => undefined);
