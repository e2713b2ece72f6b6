const isAppSetting = (name: string): boolean => name.startsWith('EXPO_PUBLIC_');

/** Differs between two environments exactly when they would build different apps. */
export function appSettingsKey(env: NodeJS.ProcessEnv): string {
  return Object.entries(env)
    .filter(([name, value]) => isAppSetting(name) && value)
    .map((setting) => JSON.stringify(setting))
    .sort()
    .join();
}

/** An environment that builds the app with no backend address and no map key. */
export function withoutAppSettings(env: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  const plain = { ...env };
  for (const name of Object.keys(plain).filter(isAppSetting)) delete plain[name];
  return plain;
}
