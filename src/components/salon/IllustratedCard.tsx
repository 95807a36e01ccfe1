import type { PropsWithChildren } from 'react';

import { Card, Column, Illustration, type IllustrationName, Text } from '../ui';

const ILLUSTRATION_WIDTH = 152;

interface IllustratedCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** Introduces a task, above the controls that start it. */
export function IllustratedCard({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<IllustratedCardProps>) {
  return (
    <Card>
      <Column align="center" gap="xs">
        <Illustration name={illustration} width={ILLUSTRATION_WIDTH} />
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
