import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List as PaperList } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Press } from './Press';
import { KEYBOARD_AWARE, usePagePadding } from './Screen';
import { Text } from './Text';
import { color, radius, space, type } from './theme';

const FIRST_ROWS = 30;

type Entry = { key: string; kind: string; render: () => ReactElement };

/** Yields up to `limit` entries, so that a list costs only as much as has been scrolled to. */
export type Section = (limit: number) => Entry[];

export function section<T>(
  kind: string,
  items: readonly T[],
  row: { key: (item: T) => string; render: (item: T, index: number) => ReactElement; title?: string },
): Section {
  const heading = {
    key: `${kind} ${row.title}`,
    kind: 'heading',
    render: () => <ListHeading>{row.title}</ListHeading>,
  };
  return (limit) => [
    ...(row.title && items.length > 0 ? [heading] : []),
    ...items.slice(0, limit).map((item, index) => ({
      key: `${kind} ${row.key(item)}`,
      kind,
      render: () => row.render(item, index),
    })),
  ];
}

export const ListHeading = ({ children }: { children: ReactNode }) => (
  <PaperList.Subheader role="heading" numberOfLines={undefined} style={styles.heading}>
    {children}
  </PaperList.Subheader>
);

const renderItem = ({ item }: { item: Entry }) => item.render();
const keyExtractor = (entry: Entry) => entry.key;
const getItemType = (entry: Entry) => entry.kind;
// Otherwise a new first row would arrive above the top of the screen.
const UNANCHORED = { disabled: true };

type Props = {
  sections: Section[];
  header?: ReactNode;
  /** What to say when there are no rows. */
  empty?: string;
  /** Names the filter or search in force. The list returns to its top when this changes. */
  showing?: string;
};

export function List({ sections, header, empty, showing }: Props) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const list = useRef<FlashListRef<Entry>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [showing]);
  const entries = sections.flatMap((entriesUpTo) => entriesUpTo(limit));
  return (
    <FlashList
      ref={list}
      data={entries.slice(0, limit)}
      renderItem={renderItem}
      keyExtractor={keyExtractor}
      getItemType={getItemType}
      onEndReached={() => entries.length >= limit && setLimit(limit * 2)}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={UNANCHORED}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        empty ? (
          <Text tone="secondary" center style={styles.empty}>
            {empty}
          </Text>
        ) : null
      }
      contentContainerStyle={usePagePadding()}
      {...KEYBOARD_AWARE}
    />
  );
}

type RowProps = {
  icon?: IconName;
  title: string;
  /** A line that matters more than the others. */
  note?: string;
  lines: (string | null | undefined)[];
  trailing?: ReactNode;
  onPress: () => void;
};

export function RowBody({ icon, title, note, lines, trailing }: Omit<RowProps, 'onPress'>) {
  return (
    <>
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} />
        </View>
      )}
      <View style={layout.fill}>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        {note && (
          <Text variant="label" tone="accent">
            {note}
          </Text>
        )}
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="caption" numberOfLines={3}>
            {line}
          </Text>
        ))}
      </View>
      {trailing}
    </>
  );
}

export function RowCard({ onPress, ...body }: RowProps) {
  return (
    <Press onPress={onPress} style={[layout.card, layout.row, styles.row]}>
      <RowBody {...body} />
    </Press>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  heading: { ...type.caps, paddingHorizontal: space.xs, paddingVertical: space.sm },
  empty: { padding: space.xl },
  row: { gap: space.md, marginBottom: space.sm },
  tile: { padding: space.sm, borderRadius: radius.field, backgroundColor: color.highlight },
});
