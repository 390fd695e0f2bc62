// Gives the Jest environment the globals of React Native on Hermes instead of those of Node.

/** JSON response bodies by URL path. Any other path gets status 404. */
export const responseBodies = new Map<string, unknown>();

class StubXmlHttpRequest {
  status = 0;
  responseText = '';
  onloadend = (): void => undefined;
  private path = '';

  open(_method: string, url: string): void {
    this.path = new URL(url).pathname;
  }

  send(): void {
    this.status = responseBodies.has(this.path) ? 200 : 404;
    this.responseText = JSON.stringify(responseBodies.get(this.path) ?? { code: 'not_found' });
    setImmediate(() => this.onloadend());
  }

  abort(): void {}
}

class StubWebSocket {
  close(): void {}
}

for (const name of ['crypto', 'structuredClone', 'TextDecoder']) {
  Reflect.deleteProperty(globalThis, name);
}
for (const name of ['ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}
Object.assign(globalThis, {
  // react-native-get-random-values takes its absence for a remote debugger.
  nativeCallSyncHook: jest.fn(),
  WebSocket: StubWebSocket,
  XMLHttpRequest: StubXmlHttpRequest,
});
