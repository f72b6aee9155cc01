import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, VirtualizedList } from 'react-native';
import { List as PaperList } from 'react-native-paper';
import { usePagePadding } from './Screen';
import { Text } from './Text';
import { space, type } from './theme';
import { useReveal } from './useReveal';

/** Enough to fill a large phone. Under a tall header, rows start below the screen. */
const FIRST_ROWS = { plain: 8, underHeader: 2 };
/** In screens: what is shown, and two more on either side. */
const WINDOW = 5;

type Entry = { key: string; render: () => ReactElement };

/** Entries are made when asked for, so a list costs only what is near the screen. */
type Section = { count: number; at: (index: number) => Entry; indexOf: (key: string) => number };

export function section<T>(
  name: string,
  items: readonly T[],
  row: { key: (item: T) => string; render: (item: T, index: number) => ReactElement; title?: string },
): Section {
  const headings = row.title && items.length > 0 ? 1 : 0;
  return {
    count: headings + items.length,
    at(position) {
      const index = position - headings;
      const item = items[index];
      if (item === undefined) return { key: name, render: () => <ListHeading>{row.title}</ListHeading> };
      return { key: `${name} ${row.key(item)}`, render: () => row.render(item, index) };
    },
    indexOf(key) {
      const index = items.findIndex((item) => row.key(item) === key);
      return index < 0 ? index : headings + index;
    },
  };
}

export const ListHeading = ({ children }: { children: ReactNode }) => (
  <PaperList.Subheader role="heading" numberOfLines={undefined} style={styles.heading}>
    {children}
  </PaperList.Subheader>
);

const countOf = (sections: Section[]) => sections.reduce((sum, { count }) => sum + count, 0);

function entryAt([first, ...rest]: Section[], index: number): Entry {
  return rest.length === 0 || index < first!.count ? first!.at(index) : entryAt(rest, index - first!.count);
}

function indexIn(sections: Section[], key: string) {
  for (const [position, { indexOf }] of sections.entries()) {
    const index = indexOf(key);
    if (index >= 0) return countOf(sections.slice(0, position)) + index;
  }
  return -1;
}

const renderItem = ({ item }: { item: Entry }) => item.render();

type Props = {
  sections: Section[];
  /** The cards of a detail page, above its rows. */
  header?: ReactNode;
  /** What to say when there are no rows. */
  empty?: string;
  /** Names the filter or search in force. The list returns to its top when this changes. */
  showing?: string;
  /** The key of a row, which is brought into view once, as soon as the list is on screen and has it. */
  reveal?: string;
  /** Extra room under the last row, for something that floats over the list. */
  footerRoom?: number;
};

export function List({ sections, header, empty, showing, reveal, footerRoom = 0 }: Props) {
  const list = useRef<VirtualizedList<Entry>>(null);
  const shown = useRef(showing);
  useEffect(() => {
    if (shown.current !== showing) list.current?.scrollToOffset({ offset: 0, animated: false });
    shown.current = showing;
  }, [showing]);
  const { generation, seeking } = useReveal(list, reveal, (key) => indexIn(sections, key));
  const padding = usePagePadding();
  return (
    <VirtualizedList
      key={generation}
      ref={list}
      data={sections}
      getItemCount={countOf}
      getItem={entryAt}
      renderItem={renderItem}
      initialNumToRender={header ? FIRST_ROWS.underHeader : FIRST_ROWS.plain}
      windowSize={WINDOW}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        empty ? (
          <Text tone="secondary" center style={styles.empty}>
            {empty}
          </Text>
        ) : null
      }
      contentContainerStyle={[padding, { paddingBottom: padding.paddingBottom + footerRoom }]}
      keyboardShouldPersistTaps="handled"
      // A browser would also dismiss it when a search sends the list to its top.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      {...seeking}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  heading: { ...type.caps, paddingHorizontal: space.xs, paddingVertical: space.sm },
  empty: { padding: space.xl },
});
