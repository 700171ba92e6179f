export { importBackup } from './flows/backupFlows';
