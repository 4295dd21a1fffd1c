import type { AxiosAdapter } from 'axios';
import type { Coordinates, Services, SharedFile } from '../../src/shared/ports';
import { FakeDatePicker, FakeGradient, FakePdfView } from './fakeComponents';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifier } from './FakeNotifier';
import { FakePushGateway } from './FakePushGateway';
import { FakeSocket } from './FakeSocket';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryStorage } from './MemoryStorage';

/** A 32 × 32 PNG of a black stroke on white, valid as a photo and as a signature. */
export const SAMPLE_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAACAAAAAgAQAAAABbAUdZAAAAYElEQVR42gXBsXGDUABAMf13FJTegE2YjIINslAKxkjJCNgVhe+INB50oT/0i1a0oNdO80HTSV00brKRlSzktct8yHRKl4xbbGIVi/F4/8R8xHRGV4w7bGENy3j4jIfvPxSAGPhj4cmdAAAAAElFTkSuQmCC';
const SAMPLE_PHOTO_URI = `data:image/png;base64,${SAMPLE_PNG_BASE64}`;

/** Every port, faked. Its storage outlives a rendered app, so rendering again is a restart. */
export class FakePhone {
  readonly network: FakeNetwork;
  readonly fileStore: MemoryFileStore;
  readonly storages = new Map<string, MemoryStorage>();
  readonly sockets: FakeSocket[] = [];
  readonly crashReporter = new FakeCrashReporter();
  readonly documentPicker = new FakeDocumentPicker();
  readonly notifier = new FakeNotifier();
  readonly pushGateway = new FakePushGateway();
  readonly services: Services;
  readonly grantedPermissions = { camera: true, location: true };
  readonly permissionRequests: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  coordinates: Coordinates | null = { lat: -38.1, lng: 145.34 };
  colorScheme = 'unspecified';
  isDiskFull = false;
  isInForeground = true;
  hasOpenedSettings = false;
  private secret: string | null = null;
  private readonly foregroundListeners = new Set<() => void>();
  private readonly backListeners = new Set<() => void>();

  constructor({ apiUrl = 'http://127.0.0.1', server }: { apiUrl?: string; server?: AxiosAdapter } = {}) {
    this.network = new FakeNetwork(server);
    this.fileStore = new MemoryFileStore(this.network.adapter, () => this.checkDiskSpace());
    this.services = {
      apiUrl,
      httpAdapter: this.network.adapter,
      connectivity: this.network,
      crashReporter: this.crashReporter,
      documentPicker: this.documentPicker,
      fileStore: this.fileStore,
      notifier: this.notifier,
      createPushGateway: () => this.pushGateway,
      openSocket: (url, handlers) => {
        const socket = new FakeSocket(url, handlers);
        this.sockets.push(socket);
        return socket;
      },
      openStorage: name => this.openStorage(name),
      rasterizeSvg: async () => SAMPLE_PNG_BASE64,
      setColorScheme: scheme => {
        this.colorScheme = scheme;
      },
      shareFile: async file => {
        this.sharedFiles.push(file);
      },
      appLifecycle: {
        isInForeground: () => this.isInForeground,
        onForeground: listener => addListener(this.foregroundListeners, listener),
        onBackPress: listener => addListener(this.backListeners, listener),
      },
      locationProvider: {
        getCoordinates: async () => (this.grantedPermissions.location ? this.coordinates : null),
      },
      permissions: {
        requestAccess: async resource => {
          this.permissionRequests.push(resource);
          return this.grantedPermissions[resource];
        },
        openSettings: async () => {
          this.hasOpenedSettings = true;
        },
      },
      photoPicker: {
        takePhoto: async () => ({ status: 'picked', uris: [SAMPLE_PHOTO_URI] }),
        choosePhotos: async () => ({ status: 'picked', uris: [SAMPLE_PHOTO_URI] }),
      },
      tokenStore: {
        readSecret: async () => this.secret,
        writeSecret: async secret => {
          this.secret = secret;
        },
        deleteSecret: async () => {
          this.secret = null;
        },
      },
      DatePicker: FakeDatePicker,
      Gradient: FakeGradient,
      PdfView: FakePdfView,
    };
  }

  moveToForeground(): void {
    this.isInForeground = true;
    this.foregroundListeners.forEach(listener => listener());
  }

  pressBack(): void {
    [...this.backListeners].at(-1)?.();
  }

  private openStorage(name: string): MemoryStorage {
    const storage = this.storages.get(name) ?? new MemoryStorage(() => this.checkDiskSpace());
    this.storages.set(name, storage);
    return storage;
  }

  private checkDiskSpace(): void {
    if (this.isDiskFull) {
      throw new Error('database or disk is full');
    }
  }
}

function addListener(listeners: Set<() => void>, listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
