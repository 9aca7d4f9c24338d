import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a bundled asset. "Download" only copies it out of the app's own package. */
export async function readAsset(module) {
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri).bytes();
}
