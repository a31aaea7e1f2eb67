import { AppText, type AppTextProps } from './AppText';

/** Styles a string child as `AppText`, and renders any other child unchanged. */
export function TextSlot({ children, ...textProps }: AppTextProps) {
  return typeof children === 'string' ? (
    <AppText {...textProps}>{children}</AppText>
  ) : (
    <>{children}</>
  );
}
