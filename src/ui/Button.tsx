import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { color, growth, radius, shadow, size, space, type } from './theme';

const KINDS = {
  primary: { mode: 'contained' },
  soft: { mode: 'contained-tonal' },
  outline: { mode: 'outlined' },
  plain: { mode: 'text' },
  danger: { mode: 'text', textColor: color.error },
  destroy: { mode: 'contained', buttonColor: color.error },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  /** For the header, where the width is fixed. */
  inBar?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Paper's button is slow to draw, so a new `onPress` alone does not draw it again. */
export const Button = (props: Props) => <ButtonFace {...props} onPress={useLatestCallback(props.onPress)} />;

const ButtonFace = memo(function ButtonFace({ label, kind = 'primary', icon, inBar, style, ...rest }: Props) {
  return (
    <PaperButton
      {...KINDS[kind]}
      {...rest}
      compact
      icon={icon && (({ color: tint }) => <Icon name={icon} tint={tint} side={size.smallIcon} />)}
      maxFontSizeMultiplier={inBar ? growth.bar : growth.figure}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={type.label}
    >
      {label}
    </PaperButton>
  );
});

const ROUND = {
  primary: { ground: color.accent, tint: color.card },
  soft: { ground: color.highlight, tint: color.accent },
  plain: { ground: color.card, tint: color.text },
};

type RoundProps = { label: string; icon: IconName; kind?: keyof typeof ROUND; onPress: () => void };

/** Paper's IconButton takes a third longer to draw, and has no spring. */
export function RoundButton({ label, icon, kind = 'primary', onPress }: RoundProps) {
  const { ground, tint } = ROUND[kind];
  return (
    <Press aria-label={label} onPress={onPress} style={[styles.round, { backgroundColor: ground }]}>
      <Icon name={icon} tint={tint} />
    </Press>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, maxWidth: '100%' },
  content: { minHeight: size.target, paddingHorizontal: space.sm },
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadow.card,
  },
});
