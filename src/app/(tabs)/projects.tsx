export { MyProjectsScreen as default } from '~/components/projects/my-projects-screen';
