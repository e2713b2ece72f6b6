/** The countries that the app covers, each with the shape of a whole postal code where it has one rule. */
const POSTAL_SHAPES: Record<string, string> = {
  'IS FO': '\\d{3}',
  'AL AT BE BG CH CY DK GE GL HU LI LU LV MD MK NO SI SJ': '\\d{4}',
  'AX BA DE EE ES FI FR HR IT LT MC ME RS SM TR UA VA XK': '\\d{5}',
  'BY RO': '\\d{6}',
  'CZ GR SE SK': '\\d{3} ?\\d{2}',
  PL: '\\d{2}-?\\d{3}',
  PT: '\\d{4}-?\\d{3}',
  NL: '\\d{4} ?[A-Z]{2}',
  'GB GG GI IM JE': '[A-Z]{1,2}\\d[A-Z\\d]? ?\\d[A-Z]{2}',
  IE: '[A-Z]\\d[\\dW] ?[A-Z\\d]{4}',
  AD: 'AD\\d{3}',
  MT: '[A-Z]{3} ?\\d{4}',
};

/** The source of a regular expression for a whole postal code, by country. It has no anchors and no groups. */
export const POSTAL_PATTERNS: Record<string, string> = Object.fromEntries(
  Object.entries(POSTAL_SHAPES).flatMap(([codes, shape]) => codes.split(' ').map((code) => [code, shape])),
);

export const COUNTRY_CODES = Object.keys(POSTAL_PATTERNS).sort();
