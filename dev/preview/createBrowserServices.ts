import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { openWebSocket } from '../../src/shared/infrastructure/openWebSocket';
import type { Services } from '../../src/shared/ports';
import { BrowserDatePicker, BrowserGradient, BrowserPdfView } from './browserComponents';
import { browserAppLifecycle, browserConnectivity } from './browserEvents';
import { browserFileStore } from './browserFileStore';
import { browserLocationProvider, browserPermissions } from './browserLocation';
import { browserPhotoPicker } from './browserPhotoPicker';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openWebSocket,
    openStorage: createAsyncStorage,
    rasterizeSvg: svg => new Promise(resolve => svg.toDataURL(resolve)),
    appLifecycle: browserAppLifecycle,
    connectivity: browserConnectivity,
    fileStore: browserFileStore,
    locationProvider: browserLocationProvider,
    permissions: browserPermissions,
    photoPicker: browserPhotoPicker,
    tokenStore: {
      readSecret: async () => localStorage.getItem('session'),
      writeSecret: async secret => localStorage.setItem('session', secret),
      deleteSecret: async () => localStorage.removeItem('session'),
    },
    DatePicker: BrowserDatePicker,
    Gradient: BrowserGradient,
    PdfView: BrowserPdfView,
  };
}
