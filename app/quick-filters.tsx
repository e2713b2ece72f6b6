export { QuickFiltersScreen as default } from '../src/components/filters/FilterScreens';
