import { posix } from 'node:path';

const MODIFIED_AT_MS = 1_800_000_000_000;

/** The `fs` of react-native-blob-util, with the failures of its iOS and Android implementations. */
export class FakeFileSystem {
  readonly dirs = { CacheDir: '/cache', DocumentDir: '/documents' };
  readonly contentsByPath = new Map<string, string>();
  private readonly directories = new Set<string>();
  private platform = 'ios';

  resetState(platform: string) {
    this.platform = platform;
    this.contentsByPath.clear();
    this.directories.clear();
  }

  async exists(path: string) {
    return this.hasPath(path);
  }

  async mkdir(path: string) {
    if (this.hasPath(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    for (let directory = path; directory !== '/'; directory = posix.dirname(directory)) {
      this.directories.add(directory);
    }
  }

  async unlink(path: string) {
    if (this.platform === 'android' && !this.hasPath(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    for (const existingPath of this.listPaths()) {
      if (`${existingPath}/`.startsWith(`${path}/`)) {
        this.contentsByPath.delete(existingPath);
        this.directories.delete(existingPath);
      }
    }
  }

  async readFile(path: string) {
    return this.getContent(path);
  }

  async writeFile(path: string, data: string, encoding: BufferEncoding) {
    this.contentsByPath.set(path, Buffer.from(data, encoding).toString());
  }

  async cp(sourcePath: string, targetPath: string) {
    if (!this.directories.has(posix.dirname(targetPath))) {
      throw new Error(`ENOENT: ${posix.dirname(targetPath)}`);
    }
    if (this.platform === 'ios' && this.hasPath(targetPath)) {
      throw new Error(`EEXIST: ${targetPath}`);
    }
    this.contentsByPath.set(targetPath, this.getContent(sourcePath));
  }

  async mv(sourcePath: string, targetPath: string) {
    await this.cp(sourcePath, targetPath);
    this.contentsByPath.delete(sourcePath);
  }

  async stat(path: string) {
    return { size: this.getContent(path).length };
  }

  async lstat(directory: string) {
    if (!this.hasPath(directory)) {
      throw new Error(`ENOENT: ${directory}`);
    }
    return this.listPaths()
      .filter(path => posix.dirname(path) === directory)
      .map(path => ({
        filename: posix.basename(path),
        type: this.directories.has(path) ? 'directory' : 'file',
        size: String(this.contentsByPath.get(path)?.length ?? 0),
        lastModified: this.platform === 'android' ? String(MODIFIED_AT_MS) : MODIFIED_AT_MS,
      }));
  }

  private listPaths() {
    return [...this.directories, ...this.contentsByPath.keys()];
  }

  private hasPath(path: string) {
    return this.listPaths().includes(path);
  }

  private getContent(path: string) {
    const content = this.contentsByPath.get(path);
    if (content === undefined) {
      throw new Error(`ENOENT: ${path}`);
    }
    return content;
  }
}
