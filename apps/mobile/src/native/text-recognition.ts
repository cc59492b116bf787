import MlKitTextRecognition from '@react-native-ml-kit/text-recognition';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { TextRecognition } from '../services/text-recognition.ts';

/** iOS uses Apple Vision, because ML Kit reports to Google there and that cannot be turned off. */
export function createTextRecognition(): TextRecognition {
  return {
    async recognizeText(imageUri) {
      if (Platform.OS === 'ios') {
        return requireNativeModule<TextRecognition>('VisionTextRecognition').recognizeText(imageUri);
      }
      return (await MlKitTextRecognition.recognize(imageUri)).text;
    },
  };
}
