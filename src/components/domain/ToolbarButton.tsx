import { useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from '../ui';

// On a narrower screen, a toolbar fits in one row only without its icons.
const MIN_WIDTH_WITH_ICONS = 375;

/** A shortcut in the wrapping `Row` at the top of a merchant tab. */
export function ToolbarButton({ icon, ...props }: ButtonProps) {
  const showsIcon = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  return (
    <Button grow isCompact variant="secondary" icon={showsIcon ? icon : undefined} {...props} />
  );
}
