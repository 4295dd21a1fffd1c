import type { AxiosAdapter } from 'axios';
import { type ComponentType, createContext } from 'react';
import type { ColorSchemeName } from 'react-native';
import type Svg from 'react-native-svg';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { AppLifecycle } from './AppLifecycle';
import type { Connectivity } from './Connectivity';
import type { CrashReporter } from './CrashReporter';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationProvider } from './LocationProvider';
import type { DatePickerProps, GradientProps, PdfViewProps } from './nativeComponents';
import type { Notifier } from './Notifier';
import type { Permissions } from './Permissions';
import type { PhotoPicker } from './PhotoPicker';
import type { PushGateway, PushTransport } from './PushGateway';
import type { SharedFile } from './SharedFile';
import type { Socket, SocketHandlers } from './Socket';
import type { TokenStore } from './TokenStore';

/** Everything that the app needs from the platform. An entry point hands it to `App`. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  createPushGateway(transport: PushTransport): PushGateway;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  openStorage(name: string): KeyValueStorage;
  /** Resolves to a base64 PNG of a mounted drawing. */
  rasterizeSvg(svg: Svg): Promise<string>;
  /** Sets the scheme of native dialogs and pickers. With `unspecified`, they follow the system. */
  setColorScheme(scheme: ColorSchemeName): void;
  /** Opens the system's share sheet. Dismissing it is not an error. */
  shareFile(file: SharedFile): Promise<void>;
  appLifecycle: AppLifecycle;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  locationProvider: LocationProvider;
  notifier: Notifier;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  tokenStore: TokenStore;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
  PdfView: ComponentType<PdfViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
