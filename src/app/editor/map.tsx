export { LayoutMapScreen as default } from '~/components/editor/layout-map-screen';
