import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { IconCircle } from './Circle';
import type { IconName } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';
import { sizes, spacing, type Tone } from '../../theme';

const COMPACT_ILLUSTRATION_WIDTH = 136;

/** A first-use empty state has an `illustration`. No results and failures have an `icon`. */
type Graphic = { illustration: IllustrationName } | { icon: IconName; tone?: Tone };

export type StatusMessageProps = Graphic & {
  title: string;
  message?: string;
  action?: ButtonProps;
};

/** Replaces content that is empty, failed or unavailable, and offers the next step. */
export function StatusMessage({
  title,
  message,
  action,
  children,
  ...graphic
}: PropsWithChildren<StatusMessageProps>) {
  const isCompact = useWindowDimensions().height < sizes.tallWindow;
  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={[styles.container, isCompact && styles.compact]}
    >
      {'illustration' in graphic ? (
        <Illustration
          name={graphic.illustration}
          width={isCompact ? COMPACT_ILLUSTRATION_WIDTH : undefined}
        />
      ) : (
        <IconCircle {...graphic} size={sizes.illustration} />
      )}
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  compact: { paddingVertical: spacing.md },
  text: { alignSelf: 'stretch' },
  action: { minWidth: '60%' },
});
