export { BeanEditor as default } from '../../../src/beans/BeanEditor';
