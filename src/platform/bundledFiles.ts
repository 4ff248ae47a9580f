import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** Returns the file of a bundler asset. A release build takes it from the app, with no request. */
export async function resolveBundledFile(moduleId: number): Promise<File> {
  const { name, localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`asset ${name} has no localUri`);
  return new File(localUri);
}
