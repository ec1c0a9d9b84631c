export { startSite as default } from './site';
