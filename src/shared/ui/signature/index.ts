export { SignatureImage } from './SignatureImage';
export { SIGNATURE_GESTURE_ID, SignaturePad } from './SignaturePad';
export { isSignature, type Stroke } from './strokes';
export { type SignatureUpload, useSignatureUpload } from './useSignatureUpload';
