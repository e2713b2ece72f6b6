import { createHash, randomUUID } from 'node:crypto';

/** expo-crypto's native module, whose `digest` fills the array that it is given. */
export const cryptoModule = () => ({
  randomUUID,
  digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
});
