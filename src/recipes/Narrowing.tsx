import { StyleSheet, View } from 'react-native';
import type { Cup } from '../domain/records';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectBeanLabels } from '../store/labels';
import { Column, Wrap } from '../ui/layout';
import { optionsOf } from '../ui/pickerProps';
import { Segments } from '../ui/Segments';
import { Select } from '../ui/Select';
import { size, space } from '../ui/theme';

const SCOPES = ['all', 'asWritten'] as const;
export type Scope = (typeof SCOPES)[number];

type Props = {
  scope: Scope;
  onScope: (scope: Scope) => void;
  /** Empty for every bean. */
  beanId: string;
  onBean: (beanId: string) => void;
  /** The cups in scope, whose beans are the choices. */
  cups: readonly Cup[];
};

/** Which of a recipe's cups its figures rest on. */
export function Narrowing({ scope, onScope, beanId, onBean, cups }: Props) {
  const labels = useAppSelector(selectBeanLabels);
  const beanIds = [...new Set(['', ...cups.map(({ brew }) => brew.beanId), beanId])];
  const beans = optionsOf(beanIds, (id) =>
    id ? (labels.get(id) ?? t('brew.unknownBean')) : t('compare.everyBean'),
  );
  return (
    <Wrap style={styles.narrowing}>
      <Column least={size.control + size.dot}>
        <Segments
          value={scope}
          values={SCOPES}
          labelOf={(value) => t(`compare.scope.${value}`)}
          onChange={onScope}
        />
      </Column>
      <Column least={size.control - size.dot}>
        <View>
          <Select caption="inside" label={t('field.bean')} value={beanId} options={beans} onChange={onBean} />
        </View>
      </Column>
    </Wrap>
  );
}

const styles = StyleSheet.create({ narrowing: { alignItems: 'center', paddingBottom: space.xs } });
