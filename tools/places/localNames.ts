/** GeoNames lists these towns under a foreign, unaccented or unusual name. Each pair is that name and the local one. */
const PAIRS: Record<string, string> = {
  AL: 'Tirana=Tiranë',
  AT: 'Vienna=Wien',
  BE: 'Brussels=Bruxelles, Ostend=Oostende',
  CH: 'Sitten=Sion',
  CZ: 'Prague=Praha, Pilsen=Plzeň',
  DE: 'Munich=München',
  DK: 'Copenhagen=København, Århus=Aarhus',
  ES: 'Cadiz=Cádiz',
  FR: 'Dunkirk=Dunkerque',
  GR: 'Athens=Athína, Piraeus=Peiraiás, Corfu=Kérkyra',
  IT:
    'Rome=Roma, Milan=Milano, Naples=Napoli, Turin=Torino, Genoa=Genova, Florence=Firenze, Venice=Venezia, ' +
    'Carpi Centro=Carpi, Montesilvano Marina=Montesilvano',
  NL: 'The Hague=Den Haag, Almere Stad=Almere',
  PL: 'Warsaw=Warszawa, Bielsko-Biala=Bielsko-Biała',
  PT: 'Lisbon=Lisboa',
  RO: 'Bucharest=București',
  RS: 'Belgrade=Beograd',
};

const LOCAL_NAMES = new Map(
  Object.entries(PAIRS).flatMap(([country, pairs]) =>
    pairs.split(', ').map((pair) => `${country}:${pair}`.split('=') as [string, string]),
  ),
);

/** The name on a town's own signs, in Latin letters. */
export function localName(town: { countryCode: string; name: string }): string {
  return LOCAL_NAMES.get(`${town.countryCode}:${town.name}`) ?? town.name;
}
