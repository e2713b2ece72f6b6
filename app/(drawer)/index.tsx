export { MapScreen as default } from '../../src/components/home/MapScreen';
