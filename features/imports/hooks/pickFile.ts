import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

interface PickedFile {
  name: string;
  size: number;
  read(): Promise<ArrayBuffer>;
}

/** A phone's picker hands over a copy, which may list customers and so must not stay on the till. */
function readCopy(uri: string): Promise<ArrayBuffer> {
  const copy = new File(uri);
  return copy.arrayBuffer().finally(() => copy.delete());
}

/** Any type may be picked, since systems disagree on what a CSV file's is. Null if the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false, copyToCacheDirectory: true })).assets?.[0];
  return asset ? { name: asset.name, size: asset.size ?? 0, read: () => asset.file?.arrayBuffer() ?? readCopy(asset.uri) } : null;
}
