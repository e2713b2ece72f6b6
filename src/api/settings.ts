import { Platform } from 'react-native';

const configuredBackend = process.env.EXPO_PUBLIC_BACKEND_URL?.replace(/\/+$/, '');

/** The web build defaults to the origin that serves it. A phone build with no address has no backend. */
export const BACKEND_URL: string | null = configuredBackend || (Platform.OS === 'web' ? '' : null);

export const MAPTILER_KEY: string | null = process.env.EXPO_PUBLIC_MAPTILER_KEY || null;
