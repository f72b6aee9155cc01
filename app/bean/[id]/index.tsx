export { BeanDetail as default } from '../../../src/beans/BeanDetail';
