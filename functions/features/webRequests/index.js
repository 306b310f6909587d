import { attachDueSubmissions } from './attachSubmission.js';

export default { sweepTasks: [attachDueSubmissions] };
