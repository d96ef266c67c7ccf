import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import boldFont from 'pretendard-std/dist/public/static/PretendardStd-Bold.otf';
import regularFont from 'pretendard-std/dist/public/static/PretendardStd-Regular.otf';
import semiboldFont from 'pretendard-std/dist/public/static/PretendardStd-SemiBold.otf';

import { FONT_NAME_BY_WEIGHT } from '@/theme/textStyles';

/** Returns true once loading has ended. After an error the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    ...Ionicons.font,
    [FONT_NAME_BY_WEIGHT.regular]: regularFont,
    [FONT_NAME_BY_WEIGHT.semibold]: semiboldFont,
    [FONT_NAME_BY_WEIGHT.bold]: boldFont,
  });
  return isLoaded || error !== null;
}
