export { InfoScreen as default } from '~/components/info/info-screen';
