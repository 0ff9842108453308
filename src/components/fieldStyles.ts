import { makeStyles, radius, size, space, typography } from './theme';

/** The box that every kind of field shares. */
export const useFieldStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: 'transparent',
  },
  text: { ...typography.input, color: colors.text },
  invalid: { borderColor: colors.danger },
}));
