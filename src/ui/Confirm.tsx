import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { t } from '../i18n';
import { Button } from './Button';
import { layout, Wrap } from './layout';
import { Text } from './Text';
import { color, radius, size, space } from './theme';

type Props = {
  title: string;
  body: string;
  confirm: string;
  cancel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** A third way out, which loses nothing. */
  extra?: { label: string; onPress: () => void };
};

/** Asks before something is lost. It shows for as long as it is rendered. */
export function Confirm(props: Props) {
  const { title, body, confirm, cancel = t('action.cancel'), onConfirm, onCancel, extra } = props;
  // The keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <View role="dialog" aria-label={title} testID="confirm" style={styles.content}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={layout.stack}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text tone="secondary">{body}</Text>
          </ScrollView>
          <Wrap>
            {extra && <Button kind="soft" {...extra} style={styles.extra} />}
            <Button kind="outline" label={cancel} onPress={onCancel} style={layout.grow} />
            <Button kind="destroy" label={confirm} onPress={onConfirm} style={layout.grow} />
          </Wrap>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: size.page, maxHeight: '90%', borderRadius: radius.card, backgroundColor: color.card },
  content: { flexShrink: 1, gap: space.xl, paddingHorizontal: space.xl, paddingBottom: space.xl },
  extra: { width: '100%' },
});
