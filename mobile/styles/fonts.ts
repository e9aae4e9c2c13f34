import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { font } from './tokens';

// The icons too: one first drawn after the connection has gone could not be fetched.
export const FONTS = { [font.regular]: Cairo_400Regular, [font.bold]: Cairo_700Bold, ...MaterialCommunityIcons.font };
