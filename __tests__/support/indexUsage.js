import { readFileSync } from 'node:fs';
import { getUrl } from '../../dev/addresses.js';
import { resolveProjectPath } from '../../dev/paths.js';

export const describeIndex = (collection, fields) =>
  `${collection}(${fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`).join(', ')})`;

export const DECLARED_INDEXES = JSON.parse(
  readFileSync(resolveProjectPath('firestore.indexes.json'), 'utf8'),
).indexes.map(({ collectionGroup, fields }) =>
  describeIndex(collectionGroup, fields),
);

/**
 * Throws if a query in `projectId` used a composite index that firestore.indexes.json lacks.
 * The emulator enforces no index, but reports those that it would have used.
 */
export const assertIndexesDeclared = async projectId => {
  const response = await fetch(
    `${getUrl('firestore')}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage answered HTTP ${response.status}`);
  }
  const { reports = [] } = await response.json();
  const missingIndexes = reports
    .map(({ index }) => [
      index.name.split('/').at(-3),
      index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    ])
    .filter(([, fields]) => fields.length > 1)
    .map(([collection, fields]) => describeIndex(collection, fields))
    .filter(description => !DECLARED_INDEXES.includes(description));
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks ${missingIndexes.join('; ')}`,
    );
  }
};
