export { stopRealServer as default } from './real-server';
