import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { bridged, folder, phone } from '../phone';

const uriOf = (file) => pathToFileURL(file).href;

class Entry {
  constructor(uri) {
    this.uri = uri;
    this.path = fileURLToPath(uri);
  }
  validatePath() {}
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends Entry {
  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  listAsRecords() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(path.join(this.path, entry.name)) }));
  }
}

class FileSystemFile extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }
  create({ overwrite } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  open(mode) {
    if (mode !== 'wa' || !this.exists) throw new Error(`Cannot open ${this.uri} as ${mode}`);
    return {
      writeBytes: (bytes) => {
        if (phone.diskFull) throw new Error('No space left on device');
        fs.appendFileSync(this.path, bytes);
      },
      close() {},
    };
  }
  bytes = bridged(() => new Uint8Array(fs.readFileSync(this.path)));
  text = bridged(() => fs.readFileSync(this.path, 'utf8'));
}

/** expo-file-system's native module, over the phone's folder. */
export const fileSystemModule = () => ({
  cacheDirectory: `${uriOf(folder('cache'))}/`,
  FileSystemDirectory,
  FileSystemFile,
});
