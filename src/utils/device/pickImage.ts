import ImagePicker from 'react-native-image-crop-picker';
import { limits } from '../../../contract/limits';
import type { PickImage, PickResult } from './types';

const resultByErrorCode: Record<string, PickResult> = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_LIBRARY_PERMISSION: 'denied',
};

export const pickImage: PickImage = async () => {
  try {
    const { path, mime } = await ImagePicker.openPicker({
      mediaType: 'photo',
      compressImageMaxWidth: limits.imageLongEdge,
      compressImageMaxHeight: limits.imageLongEdge,
      compressImageQuality: 0.85,
      forceJpg: true,
    });
    // iOS gives a bare path and Android a file URL.
    const uri = path.startsWith('/') ? `file://${path}` : path;
    // React Native's FormData reads a file from such a description.
    return { uri, formPart: { uri, type: mime, name: 'image' } as unknown as Blob };
  } catch (error) {
    return resultByErrorCode[(error as { code: string }).code] ?? 'unreadable';
  }
};
