import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { Button } from './Button';
import { layout } from './layout';
import { SectionTitle } from './Text';
import { color, radius, space } from './theme';

type Props = {
  title: string;
  onDone: () => void;
  onClose: () => void;
  extra?: ReactNode;
  children: ReactNode;
};

/** Holds a picker wheel. Nothing is chosen until Done, so spinning past an option has no effect. */
export function Sheet({ title, onDone, onClose, extra, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('action.close')}
        style={styles.modal}
        contentContainerStyle={[styles.sheet, { paddingBottom: bottom + space.sm }]}
      >
        <View style={layout.row}>
          <SectionTitle style={layout.fill}>{title}</SectionTitle>
          {extra}
          <Button inBar label={t('action.done')} onPress={onDone} />
        </View>
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    padding: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: color.card,
  },
});
