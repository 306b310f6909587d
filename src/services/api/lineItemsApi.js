import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from '../../../functions/domain/sync/changes';
import { foldText } from '../../../functions/domain/text';
import { createId } from '../../utils/createId';
import { useSaveChanges } from './recordMutations';
import { useRecordPages } from './recordQueries';

export const useLineItemPages = query => {
  const words = foldText(query).split(/\s+/);
  return useRecordPages({
    name: 'lineItems',
    params: words,
    collection: 'lineItems',
    filter: ({ name, description }) => {
      const text = foldText(`${name} ${description}`);
      return words.every(word => text.includes(word));
    },
  });
};

/** Takes `{baseItem, values}`. With no `baseItem`, it creates an item. */
export const useSaveLineItem = () =>
  useSaveChanges(({ baseItem, values }) => [
    baseItem
      ? buildUpdateChange('lineItems', baseItem, values)
      : buildCreateChange('lineItems', createId(), values),
  ]);

export const useDeleteLineItem = () =>
  useSaveChanges(item => [buildDeleteChange('lineItems', item)]);
