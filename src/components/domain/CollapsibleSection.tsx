import { type PropsWithChildren, useState } from 'react';

import { Card, Column, Icon, Row, Text } from '../ui';

interface CollapsibleSectionProps {
  title: string;
  count: number;
}

/** A row that reveals `children` below it. Renders nothing when `count` is 0. */
export function CollapsibleSection({
  title,
  count,
  children,
}: PropsWithChildren<CollapsibleSectionProps>) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (count === 0) return null;
  return (
    <>
      <Card aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="sm">
          <Column grow>
            <Text variant="cardTitle">{title}</Text>
          </Column>
          <Text variant="secondary">{count}</Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
        </Row>
      </Card>
      {isExpanded && children}
    </>
  );
}
