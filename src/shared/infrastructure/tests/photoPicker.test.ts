import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

const SLAB_PHOTO = { uri: 'file:///tmp/slab.jpg', type: 'image/jpg', width: 2000 };
const FRAME_PHOTO = { uri: 'file:///tmp/frame.png', type: 'image/png', width: 1500 };

beforeEach(() => {
  jest.mocked(launchCamera).mockResolvedValue({ assets: [SLAB_PHOTO] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [SLAB_PHOTO, FRAME_PHOTO] });
});

describe('takePhoto', () => {
  test('returns the URI of the photo', async () => {
    expect(await photoPicker.takePhoto()).toEqual({ status: 'picked', uris: ['file:///tmp/slab.jpg'] });
  });

  test('compresses the photo to 2000 px', async () => {
    await photoPicker.takePhoto();

    expect(launchCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ maxWidth: 2000, maxHeight: 2000, quality: 0.8 }),
    );
  });

  test.each<[ImagePickerResponse, string]>([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others', errorMessage: 'Activity error' }, 'unavailable'],
  ])('converts %j to status %s', async (response, expectedStatus) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await photoPicker.takePhoto()).toEqual({ status: expectedStatus });
  });
});

describe('choosePhotos', () => {
  test('returns the URIs in order', async () => {
    expect(await photoPicker.choosePhotos(6)).toEqual({
      status: 'picked',
      uris: ['file:///tmp/slab.jpg', 'file:///tmp/frame.png'],
    });
  });

  test('compresses the photos to 2000 px', async () => {
    await photoPicker.choosePhotos(6);

    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({ maxWidth: 2000, maxHeight: 2000, quality: 0.8 }),
    );
  });

  test('limits the selection to maxCount', async () => {
    await photoPicker.choosePhotos(4);

    expect(launchImageLibrary).toHaveBeenLastCalledWith(expect.objectContaining({ selectionLimit: 4 }));
  });

  test('reports a dismissed picker as cancelled', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await photoPicker.choosePhotos(6)).toEqual({ status: 'cancelled' });
  });

  test('omits a GIF', async () => {
    const gif = { uri: 'file:///tmp/animation.gif', type: 'image/gif', width: 480 };
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [gif, SLAB_PHOTO] });

    expect(await photoPicker.choosePhotos(6)).toEqual({ status: 'picked', uris: ['file:///tmp/slab.jpg'] });
  });

  test('reports unavailable when iOS cannot load the only chosen photo', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ ...SLAB_PHOTO, width: 0 }] });

    expect(await photoPicker.choosePhotos(6)).toEqual({ status: 'unavailable' });
  });
});
