import { sizes } from '../theme/metrics';

/** Holds the `Box` props of the outline that every kind of field shares. */
export const fieldFrame = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 's',
  minHeight: sizes.control,
  paddingHorizontal: 'm',
  borderRadius: 'input',
  borderWidth: 1,
} as const;
