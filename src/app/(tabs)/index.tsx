export { MapTab as default } from '~/components/map/map-tab';
