import { Directory, Paths } from "expo-file-system";

export const SHARED_FOLDER = "shared";
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKED_FOLDER = "DocumentPicker";

/** They name clients. A receiving app may read one long after the share sheet has closed, so they stay until sign-out. */
export function removeCachedFiles(): void {
  for (const name of [SHARED_FOLDER, PICKED_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
