/** One family a weight, named as its file, since Android finds a font by file name and ignores most weights. */
export const FONTS = {
  regular: 'PretendardStd-Regular',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

export const TYPE_SIZES = {
  display: { fontSize: 22, lineHeight: 28 },
  title: { fontSize: 17, lineHeight: 23 },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 12, lineHeight: 16 },
} as const;
