import type { PropsWithChildren } from 'react';

import { Column, GroupHeading } from '../ui';

/** A heading above `OptionRow`s of which one can be selected. */
export function OptionGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column role="radiogroup" aria-label={title} gap="sm">
      <GroupHeading title={title} />
      {children}
    </Column>
  );
}
