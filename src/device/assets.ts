import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A file that ships inside the phone app, unpacked to where it can be read. No network is used. */
export async function assetFile(moduleId: number): Promise<File> {
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  return new File(asset.localUri ?? asset.uri);
}
