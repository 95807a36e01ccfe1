import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';
import { createThemedStyles, radii, spacing } from '../../theme';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** A card with a separator between its children, which are usually `ListRow`s. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** One row of a virtualized list that is drawn as a single `RowGroup`. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

export function Separator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
  },
  padded: { paddingVertical: spacing.lg, gap: spacing.md },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  separator: { height: 1, backgroundColor: colors.tint },
}));
