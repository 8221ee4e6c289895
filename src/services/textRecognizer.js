import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';

export function createTextRecognizer() {
  return {
    /** Resolves with ML Kit's result. The Japanese model also reads Latin text. */
    async recognize(uri) {
      // The library downloads a remote URI on Android, and does not check the file on iOS.
      if (!uri.startsWith('file://') || !new File(uri).exists) {
        throw new Error(`uri=${uri} is not an existing local file`);
      }
      return TextRecognition.recognize(uri, TextRecognitionScript.JAPANESE);
    },
  };
}
