export { LicensesScreen as default } from '~/components/info/licenses-screen';
