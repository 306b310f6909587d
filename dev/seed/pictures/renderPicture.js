import sharp from 'sharp';
import { resolveProjectPath } from '../../paths.js';

const HIDDEN_CLASS_BY_KIND = { before: 'after', after: 'before' };

/**
 * Returns the JPEG of `<name>.svg`. A job scene draws both of its states, in groups
 * with the classes "before" and "after", and `kind` selects one.
 */
export const renderPicture = (name, kind = 'after') =>
  sharp(resolveProjectPath(`dev/seed/pictures/${name}.svg`), {
    svg: { stylesheet: `.${HIDDEN_CLASS_BY_KIND[kind]} { display: none; }` },
  })
    .jpeg({ quality: 92 })
    .toBuffer();
