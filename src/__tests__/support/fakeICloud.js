// react-native-cloud-storage's public API over a simulated iCloud Drive, with the faults of the real one.

const failure = (code) => Object.assign(new Error(code), { code });

export const createAccount = () => ({ files: new Map(), version: 0 });

/**
 * One phone's view of an account. Nothing moves between them until `deliver`, unless it is `prompt`.
 * A file that is listed but not downloaded is a `.NAME.icloud` placeholder or, when `dataless`, an empty file.
 */
export function createPhoneDrive(account, { prompt = true, dataless = false } = {}) {
  const local = new Map();
  const unlinked = new Set();
  const wanted = new Set();
  const drive = {
    account,
    prompt,
    local,
    signedIn: true,
    container: true,
    online: true,
    /** By method name: an error code, 'hang', or a function that runs in place of the call. */
    faults: {},
    calls: [],

    /** Moves each pending change with the given chance. */
    deliver(chance = () => true) {
      if (!drive.online) return;
      const { files } = drive.account;
      for (const name of [...unlinked].filter(chance)) {
        files.delete(name);
        unlinked.delete(name);
      }
      for (const [name, file] of [...local].filter(chance)) {
        if (!file.unsent) {
          if (!files.has(name)) local.delete(name);
        } else if (file.version && !files.has(name) && !chance()) {
          // An edit that meets a deletion can go either way.
          local.delete(name);
        } else {
          Object.assign(file, { unsent: false, version: ++drive.account.version });
          files.set(name, { ...file });
        }
      }
      for (const [name, file] of [...files].filter(chance)) {
        const here = local.get(name);
        if (unlinked.has(name) || here?.unsent) continue;
        local.set(name, {
          ...file,
          downloaded: drive.prompt || wanted.has(name) || here?.downloaded === true,
        });
      }
    },

    switchAccount(next) {
      drive.account = next;
      local.clear();
      unlinked.clear();
    },
  };

  const visible = (name) => local.has(name) && (local.get(name).downloaded || dataless);
  const fileAt = (name) => {
    if (!visible(name)) throw failure('ERR_FILE_NOT_FOUND');
    return local.get(name);
  };

  const methods = {
    isCloudAvailable: () => drive.signedIn,
    exists: (path) => path === '/' || visible(path),
    readdir: () => [
      'Documents',
      ...[...local.keys()].map((name) => (visible(name) ? name : `.${name}.icloud`)),
    ],
    readFile: (name) => (fileAt(name).downloaded ? fileAt(name).text : ''),
    stat: (name) => ({ size: Buffer.byteLength(fileAt(name).text), mtimeMs: fileAt(name).mtimeMs }),
    triggerSync(name) {
      if (!local.has(name)) throw failure('ERR_FILE_NOT_DOWNLOADABLE');
      wanted.add(name);
    },
    writeFile(name, text) {
      const mtimeMs = Math.floor(Date.now() / 1000) * 1000;
      local.set(name, { text, mtimeMs, downloaded: true, unsent: true, version: local.get(name)?.version });
    },
    unlink(name) {
      if (!visible(name)) throw failure('ERR_DELETE_ERROR');
      local.delete(name);
      unlinked.add(name);
    },
  };

  drive.api = {};
  for (const [method, run] of Object.entries(methods)) {
    drive.api[method] = async (...args) => {
      drive.calls.push(method);
      const fault = drive.faults[method];
      if (fault === 'hang') return new Promise(() => {});
      if (typeof fault === 'function') return fault(() => run(...args));
      if (fault) throw failure(fault);
      if (method !== 'isCloudAvailable' && !(drive.signedIn && drive.container)) {
        throw failure('ERR_DIRECTORY_NOT_FOUND');
      }
      if (drive.prompt) drive.deliver();
      const result = run(...args);
      if (drive.prompt) drive.deliver();
      return result;
    };
  }
  return drive;
}

export const textIn = (account) => [...account.files.values()].map(({ text }) => text).join('\n');

export const recordsIn = (account) =>
  [...account.files.values()].flatMap(({ text }) => JSON.parse(text).records);

export function putFile(account, name, content) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  account.files.set(name, { text, mtimeMs: 1000, version: ++account.version });
}
