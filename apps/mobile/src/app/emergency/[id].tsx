export { EmergencyProductScreen as default } from '../../features/emergency/index.ts';
