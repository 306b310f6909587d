import { PROJECT_ID } from '../../dev/addresses.js';
import { assertIndexesDeclared } from './indexUsage.js';

export default () => assertIndexesDeclared(PROJECT_ID);
