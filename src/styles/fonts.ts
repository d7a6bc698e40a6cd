import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Platform } from 'react-native';

export const FONT_FILES = { Lora_400Regular, Lora_600SemiBold, ...MaterialCommunityIcons.font };

// Browsers need a fallback named for the scripts that Lora lacks.
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, Georgia, serif` : name);

/** Each weight is a family of its own, so `fontWeight` stays normal and nothing is emboldened twice. */
export const serif = {
  regular: { fontFamily: family('Lora_400Regular'), fontWeight: '400' },
  semibold: { fontFamily: family('Lora_600SemiBold'), fontWeight: '400' },
} as const;
