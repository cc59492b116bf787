export { EmergencyNumberScreen as default } from '../../features/emergency/index.ts';
