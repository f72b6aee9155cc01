import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { SectionTitle } from './Text';
import { color, radius, shadow, size, space } from './theme';

export function Card({
  title,
  compact,
  children,
  style,
  ...rest
}: ViewProps & { title?: string; compact?: boolean }) {
  return (
    <View style={[layout.card, compact && layout.compact, style]} {...rest}>
      {title && <SectionTitle>{title}</SectionTitle>}
      {children}
    </View>
  );
}

/** Children side by side, wrapping when they do not fit. */
export const Wrap = ({ style, ...rest }: ViewProps) => <View style={[layout.wrap, style]} {...rest} />;

type ColumnProps = { least?: number; span?: number; children: ReactNode };

/** A share of a `Wrap`. Large text takes more room, so the row wraps sooner. */
export function Column({ least = size.column, span = 1, children }: ColumnProps) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = span * least * fontScale + (span - 1) * space.sm;
  return <View style={[layout.column, { flexBasis, flexGrow: span }]}>{children}</View>;
}

/** Draws its children a moment after what is on screen. */
export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;

export const layout = StyleSheet.create({
  card: {
    backgroundColor: color.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.md,
    ...shadow.card,
  },
  compact: { paddingVertical: space.sm, paddingHorizontal: space.md, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  column: { flexShrink: 1, minWidth: 0, gap: space.xs },
  stack: { gap: space.md },
  tight: { gap: space.xs },
  inset: { padding: space.md, borderRadius: radius.field, backgroundColor: color.page },
  fill: { flex: 1 },
  rigid: { flexShrink: 0 },
  grow: { flexGrow: 1 },
});
