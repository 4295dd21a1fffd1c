import type { Schemas } from '../../../shared/api';

export type CompanyExport = Schemas['ExportRecord'];

/** "840 KB", "12 MB" or "1.4 GB", in the decimal units that phones use. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  const megabytes = Math.round(sizeBytes / 1e6);
  return megabytes < 1000 ? `${megabytes} MB` : `${(sizeBytes / 1e9).toFixed(1)} GB`;
}
