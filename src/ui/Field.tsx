import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { layout } from './layout';
import { Press } from './Press';
import { NAME_TEXT, Text } from './Text';
import { color, radius, size, space, type } from './theme';

/** The messages that a form shows, for the editor to scroll to. */
export const ShownProblems = createContext<Set<View> | null>(null);

type Props = { label?: string; problem?: string; style?: ViewStyle; children: ReactNode };

/** A label, a control, and what is wrong with it. */
export function Field({ label, problem, style, children }: Props) {
  return (
    <View style={[layout.tight, style]}>
      {label && (
        <Text variant="small" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {problem && <Problem key={problem} text={problem} />}
    </View>
  );
}

function Problem({ text }: { text: string }) {
  const shown = use(ShownProblems);
  const view = useRef<View>(null);
  useEffect(() => {
    const message = view.current!;
    shown?.add(message);
    return () => void shown?.delete(message);
  }, [shown]);
  return (
    <View ref={view} collapsable={false}>
      <Text role="alert" variant="caption" tone="error">
        {text}
      </Text>
    </View>
  );
}

type ButtonProps = {
  label: string;
  text: string;
  captioned?: boolean;
  unset: boolean;
  invalid: boolean;
  onPress: () => void;
};

/** Looks like a field, and opens a sheet. */
export function FieldButton({ label, text, captioned, unset, invalid, onPress }: ButtonProps) {
  return (
    <Press
      aria-label={label}
      aria-valuetext={text}
      onPress={onPress}
      style={[fieldStyles.box, invalid && fieldStyles.invalid]}
    >
      <View style={layout.fill}>
        {captioned && <Text variant="small">{label}</Text>}
        <Text
          variant="input"
          tone={unset ? 'secondary' : 'text'}
          {...NAME_TEXT}
          numberOfLines={captioned ? 1 : 2}
        >
          {text}
        </Text>
      </View>
      <Icon name="down" side={size.smallIcon} tint={color.secondary} />
    </Press>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: size.border,
    borderColor: color.inset,
    backgroundColor: color.page,
  },
  focused: { borderColor: color.fill },
  invalid: { borderColor: color.error },
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    marginVertical: -size.border,
    color: color.text,
  },
});
