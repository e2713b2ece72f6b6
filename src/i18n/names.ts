import type { TFunction } from 'i18next';

import type { FilterChoice } from '../domain/filters';
import type { Slot } from '../domain/savedRoute';
import type { GasQuality } from '../domain/station';
import { MESSAGES } from '.';

type Messages = typeof MESSAGES.en;
type Table = 'country' | 'payment';

/** Translates a value from the data if the app knows it, and otherwise shows it as it is. */
export function nameIn(t: TFunction, table: Table, value: string): string {
  const key = `${table}.${value}` as { [T in Table]: `${T}.${keyof Messages[T] & string}` }[Table];
  return Object.hasOwn(MESSAGES.en[table], value) ? t(key) : value;
}

export function choiceName(t: TFunction, choice: FilterChoice): string {
  if (!('value' in choice)) return t(`filters.${choice.name}`);
  if (choice.name === 'gasQualities') return t(`gas.${choice.value as GasQuality}`);
  return choice.name === 'paymentMethods' ? nameIn(t, 'payment', choice.value) : choice.value;
}

export function slotName(t: TFunction, slot: Slot): string {
  return typeof slot === 'number' ? t('routes.via', { number: slot + 1 }) : t(`routes.${slot}`);
}
