import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Field } from './Field';
import { Press } from './Press';
import { Text } from './Text';
import { color, radius, size, space } from './theme';

type Props = {
  label: string;
  /** A value that is one tap away. */
  hint?: string;
  onHint?: () => void;
  /** Stands where a hint would. */
  caption?: string;
  problem?: string;
  /** The narrowest that the control may be. With less room, or large text, it goes under the label. */
  least?: number;
  children: ReactNode;
};

/** A label and its control on one line. A hint makes a button of the label and takes no more room, so nothing moves. */
export function SettingRow({ label, hint, onHint, caption, problem, least = size.control, children }: Props) {
  const { fontScale } = useWindowDimensions();
  const name = (
    <Text variant="label" aria-hidden>
      {label}
    </Text>
  );
  return (
    <Field problem={problem} style={styles.field}>
      <View style={styles.row}>
        <View style={[styles.side, { flexBasis: size.rowLabel * fontScale }]}>
          {hint ? (
            <Press aria-label={hint} accessibilityHint={label} onPress={onHint} style={styles.hint}>
              {name}
              <Text variant="small" tone="accent" numberOfLines={2}>
                {hint}
              </Text>
            </Press>
          ) : (
            <>
              {name}
              {caption && <Text variant="fine">{caption}</Text>}
            </>
          )}
        </View>
        <View style={[styles.control, { flexBasis: least * fontScale }]}>{children}</View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // A message stands under the control, and not over the next row's label.
  field: { alignItems: 'flex-end' },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  side: {
    // Most of the spare room, so that a hint fits on one line.
    flexGrow: 4,
    minWidth: 0,
    minHeight: size.target,
    justifyContent: 'center',
  },
  control: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  hint: {
    minHeight: size.target,
    justifyContent: 'center',
    // The label stays where it was.
    marginLeft: -space.snug,
    paddingHorizontal: space.snug,
    borderRadius: radius.field,
    backgroundColor: color.highlight,
  },
});
