import { JSDOM, VirtualConsole } from 'jsdom';

// axios picks its adapter as it loads, so this module is imported first.
globalThis.XMLHttpRequest = new JSDOM('', {
  virtualConsole: new VirtualConsole(),
}).window.XMLHttpRequest;
