import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

type Props = { label: string; value: string | null | undefined };

/** A large light numeral over its caption, as a share of a `Wrap`. One that needs more room takes it. */
export function Figure({ label, value }: Props) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="figure">{value}</Text>
      <Text variant="small">{label}</Text>
    </View>
  );
}

/** A labelled piece of text; nothing where there is none. */
export function Fact({ label, value }: Props) {
  if (!value) return null;
  return (
    <View style={layout.tight}>
      <Text variant="small">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '31%', maxWidth: '100%' } });
