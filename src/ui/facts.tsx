import { View } from 'react-native';
import { Column, layout } from './layout';
import { Text } from './Text';
import { size } from './theme';

type Props = { label: string; value: string | null | undefined };

/** A large light numeral over its caption. */
export function Figure({ label, value, span }: Props & { span?: number }) {
  return (
    <Column least={size.figure} span={span}>
      <View accessible>
        <Text variant="figure">{value}</Text>
        <Text variant="small">{label}</Text>
      </View>
    </Column>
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
