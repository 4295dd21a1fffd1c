import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../files/usePhotoUri';
import { Text } from '../Text';
import { SignatureFrame } from './SignatureFrame';

interface SignatureImageProps {
  path: string;
  label: string;
  /** Shown while the image cannot be downloaded. */
  unavailableMessage: string;
}

export function SignatureImage({ path, label, unavailableMessage }: SignatureImageProps): ReactNode {
  const { data: uri, errorUpdateCount } = usePhotoUri(path, 'full');
  return (
    <SignatureFrame>
      <View
        accessible
        role="img"
        aria-label={label}
        aria-busy={!uri && errorUpdateCount === 0}
        className="flex-1 justify-center"
      >
        {uri ? (
          <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        ) : (
          errorUpdateCount > 0 && (
            <Text variant="secondary" className="px-4 text-center">
              {unavailableMessage}
            </Text>
          )
        )}
      </View>
    </SignatureFrame>
  );
}
