import { removeUnusedImages } from './removeUnusedImages.js';

export default { sweepTasks: [removeUnusedImages] };
