import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { layout } from './layout';
import { Press } from './Press';
import { Text } from './Text';
import { color, radius, size, space, type } from './theme';

/** The fields of a form that show a problem, for the editor to scroll to. */
export const ProblemFields = createContext<Set<View> | null>(null);

type Props = { label?: string; problems?: (string | undefined)[]; children: ReactNode };

/** A label, a control, and what is wrong with it. */
export function Field({ label, problems = [], children }: Props) {
  const view = useRef<View>(null);
  const fields = useContext(ProblemFields);
  const shown = problems.filter(Boolean);
  const failing = shown.length > 0;
  useEffect(() => {
    const field = view.current;
    if (!failing || !field) return;
    fields?.add(field);
    return () => void fields?.delete(field);
  }, [failing, fields]);
  return (
    <View ref={view} collapsable={false} style={layout.tight}>
      {label && (
        <Text variant="small" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {shown.map((problem) => (
        <Text key={problem} role="alert" variant="caption" tone="error">
          {problem}
        </Text>
      ))}
    </View>
  );
}

type ButtonProps = { label: string; text: string; unset: boolean; invalid: boolean; onPress: () => void };

/** Looks like a field, and opens a sheet. */
export function FieldButton({ label, text, unset, invalid, onPress }: ButtonProps) {
  return (
    <Press
      aria-label={label}
      aria-valuetext={text}
      onPress={onPress}
      style={[fieldStyles.box, invalid && fieldStyles.invalid]}
    >
      <Text variant="input" tone={unset ? 'secondary' : 'text'} numberOfLines={2} style={layout.fill}>
        {text}
      </Text>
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
