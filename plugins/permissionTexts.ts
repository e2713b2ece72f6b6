import type { Language } from '../src/domain/languages';

/** The reason that iOS shows when the app asks for the position. Android's dialog takes no text from apps. */
export const LOCATION_REASON: Record<Language, string> = {
  de: 'Ihr Standort wird verwendet, um CNG-Tankstellen in der Nähe anzuzeigen. Er verlässt das Gerät nur, wenn Sie von dort aus eine Route planen.',
  en: 'Your location is used to show CNG stations near you. It leaves the device only when you plan a route from it.',
  es: 'Tu ubicación se usa para mostrar estaciones de GNC cercanas. Solo sale del dispositivo cuando planificas una ruta desde ella.',
  fr: 'Votre position sert à afficher les stations GNC à proximité. Elle ne quitte l’appareil que si vous en faites le départ d’un itinéraire.',
  it: 'La tua posizione serve a mostrare i distributori di metano vicini. Lascia il dispositivo solo quando pianifichi un percorso da lì.',
};
