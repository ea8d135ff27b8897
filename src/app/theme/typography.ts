import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

export const fontAssets = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

interface TypeStyle {
  fontFamily: keyof typeof fontAssets;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

// Each weight is its own family: Android ignores fontWeight on fonts loaded at runtime.
function defineType(
  fontFamily: TypeStyle['fontFamily'],
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TypeStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display1: defineType('Figtree_800ExtraBold', 40, 46, -1),
  display2: defineType('Figtree_800ExtraBold', 32, 38, -0.8),
  display3: defineType('Figtree_700Bold', 28, 34, -0.6),
  heading1: defineType('Figtree_700Bold', 24, 30, -0.5),
  heading2: defineType('Figtree_700Bold', 20, 26, -0.4),
  heading3: defineType('Figtree_600SemiBold', 18, 24, -0.2),
  heading4: defineType('Figtree_600SemiBold', 16, 22, -0.1),
  title: defineType('Figtree_600SemiBold', 16, 22, -0.1),
  bodyLarge: defineType('Figtree_400Regular', 16, 24),
  body: defineType('Figtree_400Regular', 14, 21),
  bodySmall: defineType('Figtree_400Regular', 12, 18),
  label: defineType('Figtree_600SemiBold', 13, 18),
  caption: defineType('Figtree_500Medium', 12, 16),
  overline: defineType('Figtree_700Bold', 12, 16),
  button: defineType('Figtree_700Bold', 16, 22),
  buttonSmall: defineType('Figtree_700Bold', 14, 20),
  price: defineType('Figtree_700Bold', 18, 24, -0.2),
};

export type TextVariant = keyof typeof typography;
