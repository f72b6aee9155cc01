export { BeansScreen as default } from '../../src/beans/BeansScreen';
