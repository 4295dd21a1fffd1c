import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../ports';
import { useTheme } from '../ui';

const FIT_POLICY_WIDTH = 0;

const styles = StyleSheet.create({ pdf: { flex: 1 } });

export function PdfView({ uri, onError }: PdfViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pdf
      source={{ uri }}
      // The library's default disables certificate validation.
      trustAllCerts={false}
      fitPolicy={FIT_POLICY_WIDTH}
      renderActivityIndicator={() => <ActivityIndicator color={colors.link} />}
      onError={onError}
      style={[styles.pdf, { backgroundColor: colors.muted }]}
    />
  );
}
