export const FONT_FILES = {
  MontserratRegular: require('@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf'),
  MontserratMedium: require('@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf'),
  MontserratSemiBold: require('@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf'),
  MontserratBold: require('@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf'),
  PretendardRegular: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  PretendardBold: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
};

export const LATIN_FACES = {
  regular: 'MontserratRegular',
  medium: 'MontserratMedium',
  semibold: 'MontserratSemiBold',
  bold: 'MontserratBold',
};

// Montserrat has no Hangul or kana.
export const KOREAN_FACES = {
  regular: 'PretendardRegular',
  medium: 'PretendardRegular',
  semibold: 'PretendardBold',
  bold: 'PretendardBold',
};
