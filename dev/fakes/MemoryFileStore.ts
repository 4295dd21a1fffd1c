import axios, { type AxiosAdapter } from 'axios';
import type { TransferResult, FileInfo, FileStore, UploadPart } from '../../src/shared/ports';

const URI_PREFIX = 'file:///memory/';

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, { content: Blob; modifiedAtMs: number }>();

  constructor(
    private readonly httpAdapter: AxiosAdapter,
    private readonly beforeWrite: () => void,
  ) {}

  async getUri(name: string): Promise<string | null> {
    return this.files.has(name) ? URI_PREFIX + name : null;
  }

  async copyFromUri(sourceUri: string, name: string): Promise<void> {
    if (sourceUri.startsWith(URI_PREFIX)) {
      this.writeFile(name, this.readFile(sourceUri.slice(URI_PREFIX.length)));
    } else {
      await this.writeBase64(name, sourceUri.slice(sourceUri.indexOf(',') + 1));
    }
  }

  async writeBase64(name: string, base64: string): Promise<void> {
    this.writeFile(name, new Blob([Buffer.from(base64, 'base64')]));
  }

  async downloadFile(url: string, headers: Record<string, string>, name: string): Promise<TransferResult> {
    const { status, data } = await axios.get(url, {
      adapter: this.httpAdapter,
      headers,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    const content = new Blob([data]);
    if (status !== 200) {
      return { status, errorBody: await content.text() };
    }
    this.writeFile(name, content);
    return { status };
  }

  async uploadFile(url: string, headers: Record<string, string>, name: string): Promise<TransferResult> {
    const { status, data } = await axios.post(url, this.readFile(name), {
      adapter: this.httpAdapter,
      headers,
      responseType: 'text',
      validateStatus: null,
    });
    return { status, errorBody: data };
  }

  async createUploadPart(name: string): Promise<UploadPart> {
    return this.readFile(name);
  }

  async moveFile(sourceName: string, targetName: string): Promise<void> {
    this.writeFile(targetName, this.readFile(sourceName));
    this.files.delete(sourceName);
  }

  async listFiles(directory: string): Promise<FileInfo[]> {
    return [...this.files]
      .filter(([name]) => name.startsWith(`${directory}/`))
      .map(([name, { content, modifiedAtMs }]) => ({ name, sizeBytes: content.size, modifiedAtMs }));
  }

  async deletePath(name: string): Promise<void> {
    this.files.delete(name);
    (await this.listFiles(name)).forEach(file => this.files.delete(file.name));
  }

  private readFile(name: string): Blob {
    const file = this.files.get(name);
    if (!file) {
      throw new Error(`file ${name} does not exist`);
    }
    return file.content;
  }

  private writeFile(name: string, content: Blob): void {
    this.beforeWrite();
    this.files.set(name, { content, modifiedAtMs: Date.now() });
  }
}
