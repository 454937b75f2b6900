import type { CountryCode } from '../../contract/types';

/** Native names, by the name that GeoNames gives. */
export const nativeNames: Record<string, string> = {
  Belgrade: 'Beograd',
  Knjazevac: 'Knjaževac',
  'Novo Mesto': 'Novo mesto',
  'Soko Banja': 'Sokobanja',
  'Višnjan - Visignano': 'Višnjan',
};

export type Addition = { name: string; country: CountryCode; lat: number; lng: number };

/** Places with events that GeoNames' list lacks. Positions are approximate. */
export const additions: Addition[] = [
  { name: 'Borča', country: 'RS', lat: 44.87, lng: 20.47 },
  { name: 'Guča', country: 'RS', lat: 43.78, lng: 20.23 },
  { name: 'Istočno Sarajevo', country: 'BA', lat: 43.82, lng: 18.36 },
  { name: 'Jahorina', country: 'BA', lat: 43.74, lng: 18.57 },
  { name: 'Kaluđerica', country: 'RS', lat: 44.75, lng: 20.55 },
  { name: 'Kaštela', country: 'HR', lat: 43.55, lng: 16.37 },
  { name: 'Kopaonik', country: 'RS', lat: 43.29, lng: 20.81 },
  { name: 'Palić', country: 'RS', lat: 46.1, lng: 19.76 },
  { name: 'Sremska Kamenica', country: 'RS', lat: 45.22, lng: 19.84 },
  { name: 'Sveti Stefan', country: 'ME', lat: 42.26, lng: 18.9 },
  { name: 'Zrće', country: 'HR', lat: 44.54, lng: 14.91 },
];

/** A district that every town has says nothing about which town is meant. */
export const dropped = ['Centar'];

/** Croatia's county 21 is the City of Zagreb, and all of it belongs to the city. */
export const cityCounties: Record<string, string> = { 'HR.21': 'Zagreb' };

/** Districts that GeoNames lists as towns, by their city. */
export const districts: Record<string, string[]> = {
  'Banja Luka': ['Hiseti', 'Mejdan - Obilićevo'],
  Beograd: [
    'Borča',
    'Čukarica',
    'Kaluđerica',
    'Novi Beograd',
    'Palilula',
    'Rakovica',
    'Savski Venac',
    'Stari Grad',
    'Surčin',
    'Voždovac',
    'Vračar',
    'Zemun',
    'Zvezdara',
  ],
  Dubrovnik: ['Mokošica', 'Nova Mokošica'],
  Kaštela: ['Gomilica', 'Kambelovac', 'Lukšić', 'Novi', 'Stari', 'Sućurac', 'Štafilić'].map(
    (name) => `Kaštel ${name}`,
  ),
  Niš: ['Niška Banja'],
  Novalja: ['Zrće'],
  'Novi Sad': ['Petrovaradin', 'Sremska Kamenica'],
  Podstrana: [
    'Podstrana - Grbavac',
    'Podstrana - Miljevac',
    'Podstrana - Sita',
    'Podstrana - Strožanac Gornji',
    'Podstrana – Sveti Martin',
    'Podstrana - Žminjača',
    'Strožanac - Donji',
  ],
  Rijeka: ['Drenova'],
  Sarajevo: ['Ilidža'],
};
