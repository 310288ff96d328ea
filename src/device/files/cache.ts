import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  moveFile,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { millisecondsInDay } from 'date-fns/constants';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import type { FileHandle } from '../../types/device/files';
import { ids } from '../ids';

// Each FileHandle of the app is the only file in its own subdirectory of ROOT_URI.
// Its URI is not percent-encoded, because react-native-fs does not decode paths.
const CACHES_URI = `file://${CachesDirectoryPath}`;
const ROOT_URI = `${CACHES_URI}/files`;

async function createUniqueDirectory(): Promise<string> {
  const directoryUri = `${ROOT_URI}/${ids.createUuid()}`;
  await mkdir(directoryUri);
  return directoryUri;
}

export async function createCacheFile(name: string): Promise<FileHandle> {
  const uri = `${await createUniqueDirectory()}/${name}`;
  await writeFile(uri, '');
  return { uri, name };
}

export async function copyCacheFile(file: FileHandle): Promise<FileHandle> {
  const uri = `${await createUniqueDirectory()}/${file.name}`;
  await copyFile(file.uri, uri);
  return { uri, name: file.name };
}

/** A failure leaves the file to `deleteStaleCacheFiles`. */
export async function deleteCacheFile({ uri }: FileHandle): Promise<void> {
  if (uri.startsWith(`${ROOT_URI}/`)) {
    await unlink(uri.slice(0, uri.lastIndexOf('/'))).catch(noop);
  }
}

/** Deletes shared files and those that an interrupted import left behind. */
export async function deleteStaleCacheFiles(): Promise<void> {
  await mkdir(ROOT_URI);
  for (const { path, mtime } of await readDir(ROOT_URI)) {
    if (mtime && Date.now() - mtime.getTime() > millisecondsInDay) {
      await unlink(path);
    }
  }
}

/** iOS provides a private copy of each file; Android grants access to the original. */
function isPrivateCopy(uri: string): boolean {
  return Platform.OS === 'ios' || uri.startsWith(`${CACHES_URI}/`);
}

/**
 * Moves or copies a file from the picker or another app into the cache. Never
 * rejects, so that one unreadable file does not fail a batch: reading its handle does.
 */
export async function cacheExternalFile({
  uri: sourceUri,
  name,
}: FileHandle): Promise<FileHandle> {
  const directoryUri = `${ROOT_URI}/${ids.createUuid()}`;
  // `name` comes from another app and must not become part of a path.
  const file = { uri: `${directoryUri}/content`, name };
  try {
    await mkdir(directoryUri);
    if (isPrivateCopy(sourceUri)) {
      await moveFile(decodeURIComponent(sourceUri), file.uri);
    } else {
      await copyFile(sourceUri, file.uri);
    }
  } catch {
    // A truncated copy could parse as a shorter receipt.
    await deleteCacheFile(file);
  }
  return file;
}
