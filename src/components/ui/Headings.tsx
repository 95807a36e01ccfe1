import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { spacing } from '../../theme';

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row justify="space-between">
      <Text role="heading" variant="section">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

/** The small upper-case heading above a group of rows or options. */
export function GroupHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="overline" color="accent" style={styles.groupHeading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  groupHeading: { marginTop: spacing.xs },
});
