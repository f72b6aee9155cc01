import type { Brew } from '../domain/records';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectBeanLabels } from '../store/labels';

export const useBeanLabel = ({ beanId }: Brew) =>
  useAppSelector((state) => selectBeanLabels(state).get(beanId)) ?? t('brew.unknownBean');
