import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from '../ui';

/** A write on the console. It is disabled offline, and one notice gives the reason for all. */
export function ConsoleButton({ disabled, ...props }: ButtonProps) {
  const isOnline = useIsOnline();
  return <Button isCompact disabled={disabled || !isOnline} {...props} />;
}
