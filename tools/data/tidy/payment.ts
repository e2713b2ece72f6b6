import type { PAYMENT_METHODS } from '../../../src/domain/station';
import { keyOf } from '../sources/values';

/** The other names that each method goes by, in OpenStreetMap and in tables. */
const METHODS: Record<(typeof PAYMENT_METHODS)[number], string> = {
  cash: 'coins notes bar bargeld contanti efectivo espèces',
  credit_card:
    'credit credit_cards kreditkarte visa mastercard american_express amex diners diners_club discover_card jcb unionpay eurocard mir',
  debit_card:
    'debit debit_cards maestro v_pay visa_debit visa_electron mastercard_electronic girocard ec ec_karte bancomat bancontact dankort postfinance_card finnish_debit_card',
  contactless: 'apple_pay google_pay samsung_pay mastercard_contactless visa_paywave',
  app: 'twint alipay',
};

/** Each card as the app spells it, and its other names. A trailing "card" or "kort" is ignored. */
const FUEL_CARDS: Record<string, string> = {
  DKV: 'dkv_euro_service',
  UTA: '',
  Routex: '',
  Eurowag: '',
  Shell: 'euroshell',
  LogPay: '',
  E100: '',
  AS24: '',
  CCS: '',
  'CNG Card': 'cng_karta',
  'E.ON': '',
  OKQ8: '',
  Volvokort: '',
  'Svensk Biogas': '',
  FordonsGas: '',
  Gasum: 'gasum_gas',
  St1: '',
  Preem: '',
  'Circle K': '',
  Qstar: '',
  OMV: '',
  MOL: '',
  INA: '',
  Slovnaft: '',
  EuroOil: '',
  'IQ Card': '',
  Austrocard: '',
  RMC: '',
  SNNP: '',
  'SPP CNG': '',
  Berlio: '',
};

function lookUp(
  names: Record<string, string>,
  toKey: (name: string) => string,
): (name: string) => string | undefined {
  const byKey = new Map(
    Object.entries(names).flatMap(([name, others]) =>
      [name, ...(others.match(/\S+/g) ?? [])].map((alias) => [toKey(alias), name] as const),
    ),
  );
  return (name) => byKey.get(toKey(name));
}

/** The id that the app translates, for a way of paying that is one of its five. */
export const paymentMethodId = lookUp(METHODS, keyOf);

/** The one spelling of a known fuel card. */
export const fuelCardName = lookUp(FUEL_CARDS, (name) => keyOf(name).replace(/(card|karte|kort)$/, ''));
