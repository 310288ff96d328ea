import { appendFile, read, readFile, stat } from '@dr.pogodin/react-native-fs';
import { noop } from 'es-toolkit';
import type { FileHandle, Files } from '../../types/device/files';
import { encodeBase64 } from './base64';
import {
  createCacheFile,
  deleteCacheFile,
  deleteStaleCacheFiles,
} from './cache';
import { pickFiles } from './picker';

/** react-native-fs decodes UTF-8 in JavaScript, which freezes the UI on larger files. */
const MAX_JS_DECODED_BYTES = 128 * 1024;

async function getByteSize(file: FileHandle): Promise<number> {
  return (await stat(file.uri)).size;
}

/** Null on failure. The iOS decoder fails on any invalid UTF-8 sequence. */
function decodeTextNatively(file: FileHandle): Promise<string | null> {
  return fetch(encodeURI(file.uri))
    .then(response => response.text())
    .catch(() => null);
}

async function readText(file: FileHandle): Promise<string> {
  const isLarge = (await getByteSize(file)) > MAX_JS_DECODED_BYTES;
  const text = isLarge ? await decodeTextNatively(file) : null;
  return text || readFile(file.uri, 'utf8');
}

async function readBase64(file: FileHandle, byteCount = Infinity) {
  // `read` fails on an empty file on Android.
  return byteCount < (await getByteSize(file))
    ? read(file.uri, byteCount, 0, 'base64')
    : readFile(file.uri, 'base64');
}

/** The 'utf8' option would encode each byte in JavaScript. */
async function appendText(file: FileHandle, text: string): Promise<void> {
  await appendFile(file.uri, encodeBase64(text), 'base64');
}

export function createFiles(): Files {
  // The next launch repeats a failed cleanup.
  deleteStaleCacheFiles().catch(noop);

  return {
    pickFiles,
    getByteSize,
    readText,
    readBase64,
    createTemporaryFile: createCacheFile,
    appendText,
    releaseFile: deleteCacheFile,
  };
}
