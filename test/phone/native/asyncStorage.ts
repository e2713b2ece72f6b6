import { bridged, phone } from '../phone';

export const asyncStorage = () => ({
  getItem: bridged((key) => phone.asyncStorage.get(key) ?? null),
  setItem: bridged((key, value) => {
    if (phone.diskFull) throw new Error('database or disk is full');
    phone.asyncStorage.set(key, value);
  }),
});
