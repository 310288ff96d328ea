import type { TextStyle } from 'react-native';
import { human } from 'react-native-typography';

export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function createStyle(
  { fontSize, lineHeight }: TextStyle,
  fontFamily: string,
  letterSpacing = 0,
): TextStyle {
  return { fontSize, lineHeight, fontFamily, letterSpacing };
}

export const textStyles = {
  display: createStyle(human.largeTitleObject, fonts.bold, -0.8),
  headline: createStyle(human.title1Object, fonts.bold, -0.5),
  title: createStyle(human.title3Object, fonts.semibold, -0.3),
  subtitle: createStyle(human.headlineObject, fonts.semibold, -0.2),
  button: createStyle(human.calloutObject, fonts.semibold),
  input: createStyle(human.calloutObject, fonts.regular),
  bodyStrong: createStyle(human.subheadObject, fonts.semibold),
  body: createStyle(human.subheadObject, fonts.regular),
  captionStrong: createStyle(human.footnoteObject, fonts.semibold),
  caption: createStyle(human.footnoteObject, fonts.regular),
  label: createStyle(human.caption2Object, fonts.semibold),
};

export type TextVariant = keyof typeof textStyles;
