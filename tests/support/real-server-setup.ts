export { startRealServer as default } from './real-server';
