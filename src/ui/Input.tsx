import { useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fieldStyles } from './Field';
import { Text } from './Text';
import { color, growth, size, space, type } from './theme';

const KINDS = {
  line: { returnKeyType: 'done', autoCorrect: false },
  code: { returnKeyType: 'done', autoCorrect: false, autoCapitalize: 'none' },
  search: { returnKeyType: 'search', autoCorrect: false, clearButtonMode: 'while-editing' },
  notes: { multiline: true, scrollEnabled: false },
  // `returnKeyType` gives a number pad its Done bar.
  decimal: { inputMode: 'decimal', returnKeyType: 'done' },
  whole: { inputMode: 'numeric', returnKeyType: 'done' },
} satisfies Record<string, TextInputProps>;

const REPLACED_BY_TYPING = ['code', 'decimal', 'whole'];

/** `selectTextOnFocus` misses a finger's tap on iOS, and in a browser it acts so late that it swallows keys. */
function selectAll(input: TextInput, text: string) {
  if (Platform.OS === 'web') (input as unknown as HTMLInputElement).select();
  else input.setSelection(0, text.length);
}

export type InputProps = TextInputProps & {
  label: string;
  kind?: keyof typeof KINDS;
  prefix?: string;
  unit?: string;
  invalid?: boolean;
  /** Shares a row's width with its neighbours. */
  inRow?: boolean;
  /** Drawn as a large figure. */
  large?: boolean;
};

export function Input(props: InputProps) {
  const { label, kind = 'line', prefix, unit, invalid, inRow, large, onFocus, onBlur, ...rest } = props;
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const affix = (text?: string) =>
    text && (
      <Text
        variant={large ? 'largeInput' : 'caption'}
        tone={large ? 'accent' : undefined}
        aria-hidden
        onPress={() => input.current?.focus()}
        style={styles.affix}
      >
        {text}
      </Text>
    );
  return (
    <View
      style={[
        fieldStyles.box,
        inRow && styles.inRow,
        large && styles.largeBox,
        kind === 'search' && styles.onPage,
        focused && fieldStyles.focused,
        invalid && fieldStyles.invalid,
      ]}
    >
      {affix(prefix)}
      <TextInput
        ref={input}
        aria-label={label}
        accessibilityHint={unit}
        placeholderTextColor={color.secondary}
        selectionColor={color.fill}
        style={[fieldStyles.input, styles.bare, kind === 'notes' && styles.notes, large && styles.large]}
        maxFontSizeMultiplier={large ? growth.figure : undefined}
        onFocus={(event) => {
          setFocused(true);
          if (REPLACED_BY_TYPING.includes(kind)) selectAll(input.current!, rest.value ?? '');
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...KINDS[kind]}
        {...rest}
      />
      {affix(unit)}
    </View>
  );
}

// An iPhone's field grows with its text unasked.
const growsInBrowser = Platform.select({ web: { fieldSizing: 'content', flexBasis: 'auto' } as const });

const styles = StyleSheet.create({
  // The box shows the focus.
  bare: { outlineWidth: 0, outlineStyle: 'solid' },
  inRow: { flex: 1, minWidth: 0, paddingHorizontal: space.sm, gap: space.hair },
  largeBox: { gap: 0 },
  large: { ...type.largeInput, color: color.accent },
  onPage: { backgroundColor: color.card },
  affix: { flexShrink: 0 },
  notes: { ...growsInBrowser, minHeight: size.notes, paddingVertical: space.md },
});
