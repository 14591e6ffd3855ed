export { StackNavigator as default } from '../../src/components/navigation/StackNavigator.js';
