import { StyleSheet } from 'react-native';
import { t } from '../i18n';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { size, space } from '../ui/theme';

/** The recipe's value, under a field that departs from it. One tap puts it back. */
export function RestoreChip({ value, onPress }: { value: string; onPress: () => void }) {
  return (
    <Press onPress={onPress} accessibilityHint={t('parameters.restoreHint')} style={styles.restore}>
      <Icon name="again" side={size.smallIcon} />
      <Text variant="small" tone="accent">
        {t('parameters.fromRecipe', { value })}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  restore: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.target },
});
