import { createThemedStyles } from '../../themes/theme';
import { FONTS, RADII, SIZES, TYPOGRAPHY } from '../../themes/tokens';

/** The filled box that every input shares. */
export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 13,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  value: { flex: 1, paddingVertical: 13 },
}));
