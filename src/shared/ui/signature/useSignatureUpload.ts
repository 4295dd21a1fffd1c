import { type RefObject, useRef } from 'react';
import type Svg from 'react-native-svg';
import { useServices } from '../../ports';
import { useWorkspace } from '../../sync';

export interface SignatureUpload {
  /** Pass it to `SignaturePad`. */
  svgRef: RefObject<Svg | null>;
  /** Uploads the pad's drawing, and resolves to its file path. */
  uploadSignature(): Promise<string>;
}

export function useSignatureUpload(): SignatureUpload {
  const { rasterizeSvg } = useServices();
  const { files } = useWorkspace();
  const svgRef = useRef<Svg>(null);
  const imageRef = useRef<{ base64: string; path: string }>(null);

  async function uploadSignature(): Promise<string> {
    if (!svgRef.current) {
      throw new Error('svgRef is not attached to a mounted SignaturePad');
    }
    const base64 = await rasterizeSvg(svgRef.current);
    // An unchanged drawing keeps its path, so a retry after a lost response is the same request.
    if (imageRef.current?.base64 !== base64) {
      imageRef.current = { base64, path: await files.importBase64Image(base64) };
    }
    const { path } = imageRef.current;
    await files.uploadFile(path);
    return path;
  }

  return { svgRef, uploadSignature };
}
