import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { UserError } from '../../../functions/domain/errors';

const FAILURE_MESSAGES = {
  camera_unavailable: "The camera isn't available. Choose a photo instead.",
  permission: 'Allow Curbcard to use your camera and photos in Settings.',
  others: "That photo couldn't be added. Please try again.",
};

// The library resolves on failure too, and omits `assets` on cancellation.
const parseResponse = ({ assets = [], errorCode, errorMessage }) => {
  if (errorCode) {
    throw new UserError(FAILURE_MESSAGES[errorCode], 'failed-precondition', {
      cause: errorMessage,
    });
  }
  return assets.map(({ uri, width, height }) => ({ uri, width, height }));
};

/** Each method returns `[{uri, width, height}]`. A `uri` is a temporary file. */
export const photoPicker = {
  takePhoto: async () =>
    parseResponse(
      await launchCamera({
        mediaType: 'photo',
        presentationStyle: 'fullScreen',
      }),
    ),

  async pickPhotos({ limit }) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
    });
    // Pickers before Android 13 may ignore selectionLimit.
    return parseResponse(response).slice(0, limit);
  },
};
