import { screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from '../PdfView';
import { renderWithTheme } from './renderWithTheme';

jest.mock('react-native-pdf', () => jest.fn(() => null));

async function renderPdfView() {
  const onError = jest.fn();
  await renderWithTheme(<PdfView uri="file:///documents/quote.pdf" onError={onError} />);
  return { pdf: screen.UNSAFE_getByType(Pdf), onError };
}

test('shows the local file', async () => {
  const { pdf } = await renderPdfView();

  expect(pdf.props.source).toEqual({ uri: 'file:///documents/quote.pdf' });
});

test('enables certificate validation', async () => {
  const { pdf } = await renderPdfView();

  expect(pdf.props.trustAllCerts).toBe(false);
});

test('reports a file that the library cannot open', async () => {
  const { pdf, onError } = await renderPdfView();

  pdf.props.onError(new Error('Load pdf failed.'));

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed.'));
});
