export * from '../../../utils/toggled';
