import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { Text } from './Text';
import { color, radius, size, space } from './theme';

type Props = { label: string; onPress: () => void; icon?: IconName; checked?: boolean; hint?: string };

/** An offer to tap or, with `checked`, one choice of several. Unlike Paper's, its text wraps. */
export function Chip({ label, onPress, icon, checked, hint }: Props) {
  const shown = checked ? 'check' : icon;
  return (
    <Press
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.chip, checked === false && styles.unchecked]}
    >
      {shown && <Icon name={shown} side={size.smallIcon} />}
      <Text variant="label" tone={checked === false ? 'text' : 'accent'}>
        {label}
      </Text>
    </Press>
  );
}

const TAGS = {
  warm: ['highlight', 'accent'],
  good: ['good', 'green'],
  quiet: ['page', 'secondary'],
} as const;

type TagKind = keyof typeof TAGS;

export function Tag({ label, kind = 'quiet' }: { label: string; kind?: TagKind }) {
  const [ground, tone] = TAGS[kind];
  return (
    <View style={[styles.tag, { backgroundColor: color[ground] }]}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** One small figure. A `marked` one differs in outline and weight as well as in colour. */
export const FigureChip = memo(function FigureChip({ label, marked }: { label: string; marked: boolean }) {
  return (
    <Text
      variant={marked ? 'small' : 'fine'}
      tone={marked ? 'accent' : 'text'}
      numberOfLines={1}
      style={[styles.figure, marked && styles.marked]}
    >
      {label}
    </Text>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: color.highlight,
  },
  unchecked: { backgroundColor: color.page },
  figure: {
    maxWidth: '100%',
    paddingHorizontal: space.snug,
    paddingVertical: space.hair,
    borderRadius: radius.tag,
    borderWidth: size.hairline,
    borderColor: color.page,
    backgroundColor: color.page,
    overflow: 'hidden',
  },
  marked: { borderColor: color.accent, backgroundColor: color.highlight },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
});
