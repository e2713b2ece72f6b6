export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that say where a town lies. What comes before one is the name in daily use. */
export const LOCATIVES = wordSet(`
  am an im in bei ob auf unter vor sur sous en upon on under sul sull sulla nad pod aan op
`);

/** Articles and prepositions, which people leave out, shorten or get wrong. */
export const CONNECTIVES = new Set([
  ...LOCATIVES,
  ...wordSet(`
    a b d e i l o y al all alla da das de degli dei del dell della delle dello dem den der des di do dos du
    el et het il la las le les lo los na ne nel nell nella of the und van
  `),
]);

export const SAINTS = wordSet(`
  s st ste sta sto sv saint sainte san sankt sant santa santo sao sint sveti sveta svaty
`);

/** Words for "town" or "village" that addresses put before its name. */
export const TOWN_TITLES = wordSet('g gr grad m mun oras s selo smt sat stadt gemeinde comune');
