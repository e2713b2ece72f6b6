export { FiltersScreen as default } from '../../src/components/filters/FilterScreens';
