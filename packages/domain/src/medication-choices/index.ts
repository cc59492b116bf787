export { isDrugCode } from './drug-code.ts';
