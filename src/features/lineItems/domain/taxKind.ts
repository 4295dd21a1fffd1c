type TaxKind = 'gst' | 'vat' | 'tax';

const TAX_KIND_BY_COUNTRY: Record<string, TaxKind> = {
  AU: 'gst',
  NZ: 'gst',
  SG: 'gst',
  GB: 'vat',
  IE: 'vat',
  ZA: 'vat',
};

export function getTaxKind(country: string): TaxKind {
  return TAX_KIND_BY_COUNTRY[country] ?? 'tax';
}
