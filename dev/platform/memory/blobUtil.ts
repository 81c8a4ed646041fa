interface MockResponse {
  status: number;
  body: string;
}

/** The content of each file by path, and the response to the next request. */
export const blobUtilState = {
  contents: new Map<string, string>(),
  response: { status: 200, body: '' } as MockResponse | Error,
  requestHeaders: {} as Record<string, string>,
};

const { contents } = blobUtilState;

function listPaths(path: string): string[] {
  return [...contents.keys()].filter(
    key => key === path || key.startsWith(`${path}/`),
  );
}

function readContent(path: string): string {
  const content = contents.get(path);
  if (content === undefined) {
    throw new Error(`no such file: ${path}`);
  }
  return content;
}

async function writeResponse(path: string) {
  const { response } = blobUtilState;
  if (response instanceof Error) {
    contents.set(path, 'partial');
    throw response;
  }
  contents.set(path, response.body);
  return { info: () => ({ status: response.status }) };
}

/** The part of react-native-blob-util that `src/platform/native` calls, for its tests. */
export const blobUtil = {
  base64: { encode: btoa },
  ios: { excludeFromBackupKey: async () => {} },
  config: ({ path }: { path: string }) => ({
    fetch(_method: string, _url: string, headers: Record<string, string>) {
      blobUtilState.requestHeaders = headers;
      return Object.assign(writeResponse(path), { progress() {} });
    },
  }),
  fs: {
    dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    mkdir: async () => {},
    exists: async (path: string) => listPaths(path).length > 0,
    stat: async (path: string) => ({ size: readContent(path).length }),
    unlink: async (path: string) =>
      listPaths(path).forEach(key => contents.delete(key)),
    readFile: async (path: string, encoding: string) =>
      encoding === 'base64' ? btoa(readContent(path)) : readContent(path),
    writeFile: async (path: string, text: string) => contents.set(path, text),
    cp: async (source: string, target: string) =>
      contents.set(target, readContent(source)),
    slice: async (source: string, target: string, start: number, end: number) =>
      contents.set(target, readContent(source).slice(start, end)),
    async mv(source: string, target: string) {
      contents.set(target, readContent(source));
      contents.delete(source);
    },
  },
};
