import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Appearance, Platform } from 'react-native';
import type { Services } from '../ports';
import { AndroidDatePicker } from './AndroidDatePicker';
import { appLifecycle } from './appLifecycle';
import { createConnectivity } from './createConnectivity';
import { createLocationProvider } from './createLocationProvider';
import { createPushGateway } from './createPushGateway';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { Gradient } from './Gradient';
import { IosDatePicker } from './IosDatePicker';
import { openWebSocket } from './openWebSocket';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { rasterizeSvg } from './rasterizeSvg';
import { shareFile } from './shareFile';
import { tokenStore } from './tokenStore';

/** The entry point adds the omitted services, which must exist before anything renders. */
export function createNativeServices(apiUrl: string): Omit<Services, 'crashReporter' | 'notifier'> {
  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    createPushGateway,
    openSocket: openWebSocket,
    openStorage: createAsyncStorage,
    rasterizeSvg,
    setColorScheme: Appearance.setColorScheme,
    shareFile,
    appLifecycle,
    connectivity: createConnectivity(apiUrl),
    documentPicker,
    fileStore,
    locationProvider: createLocationProvider(),
    permissions,
    photoPicker,
    tokenStore,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    Gradient,
    PdfView,
  };
}
