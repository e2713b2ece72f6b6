import { expect, test } from '@jest/globals';

import { tidyCapitals, townCase } from './casing';

test.each([
  ['IT', 'VIALE XXV APRILE 48/A', 'Viale XXV Aprile 48/A'],
  ['IT', 'VIA PAPA GIOVANNI XXIII', 'Via Papa Giovanni XXIII'],
  ['IT', "VIA MARTIRI DELLA LIBERTA' 3", 'Via Martiri della Libertà 3'],
  ['IT', 'F.LLI ESEMPIO S.R.L.', 'F.lli Esempio S.R.L.'],
  ['IT', 'STR. PROV.LE 8 C.DA S.MARTINO KM 4+100', 'Str. Prov.le 8 C.da S.Martino Km 4+100'],
  ['IT', 'Q8 SS16 GPL E METANO', 'Q8 SS16 GPL e Metano'],
  ['IT', "BAR 'ROMA' DI PROVA", "Bar 'Roma' di Prova"],
  ['ES', 'AVENIDA DE LA TÉCNICA, 2', 'Avenida de la Técnica, 2'],
  ['ES', 'CTRA. A-1 km 39', 'Ctra. A-1 km 39'],
  ['ES', 'AUTOVIA NACIONAL I KM. 2', 'Autovia Nacional I Km. 2'],
  ['FR', "RUE DE L'ÉGLISE", "Rue de l'Église"],
  ['DE', 'OMV AN DER HAUPTSTRAßE', 'OMV an der Hauptstraße'],
  ['UA', 'АГНКС-2 ПРИКЛАД', 'АГНКС-2 Приклад'],
  ['DE', 'bioMOTION TANK', 'bioMOTION TANK'],
])('%s: %s', (country, text, tidy) => expect(tidyCapitals(text, country)).toBe(tidy));

test.each([
  ["FORLI'", 'Forlì'],
  ["REGGIO NELL'EMILIA", "Reggio nell'Emilia"],
  ["CAVA DE' TIRRENI", "Cava de' Tirreni"],
  ["SANT'ELPIDIO A MARE", "Sant'Elpidio a Mare"],
  ["L'AQUILA", "L'Aquila"],
  ['LA SPEZIA', 'La Spezia'],
  ['SANTA MARIA LA FOSSA', 'Santa Maria la Fossa'],
  ['SAN PIETRO IN GU', 'San Pietro in Gu'],
])('the town %s', (text, tidy) => expect(townCase(text, 'IT')).toBe(tidy));
