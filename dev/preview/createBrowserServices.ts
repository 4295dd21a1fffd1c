import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { createPushGateway } from '../../src/shared/infrastructure/createPushGateway';
import { openWebSocket } from '../../src/shared/infrastructure/openWebSocket';
import type { Services } from '../../src/shared/ports';
import { consoleCrashReporter } from '../fakes/consoleCrashReporter';
import { BrowserDatePicker, BrowserGradient, BrowserPdfView } from './browserComponents';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserAppLifecycle, browserConnectivity } from './browserEvents';
import { browserFileStore } from './browserFileStore';
import { browserLocationProvider, browserPermissions } from './browserLocation';
import { browserNotifier } from './browserNotifier';
import { browserPhotoPicker } from './browserPhotoPicker';
import { downloadSharedFile } from './downloadSharedFile';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    createPushGateway,
    openSocket: openWebSocket,
    openStorage: createAsyncStorage,
    rasterizeSvg: svg => new Promise(resolve => svg.toDataURL(resolve)),
    setColorScheme: scheme => {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
    shareFile: downloadSharedFile,
    appLifecycle: browserAppLifecycle,
    connectivity: browserConnectivity,
    crashReporter: consoleCrashReporter,
    documentPicker: browserDocumentPicker,
    fileStore: browserFileStore,
    locationProvider: browserLocationProvider,
    notifier: browserNotifier,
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
