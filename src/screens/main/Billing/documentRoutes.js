import { DOCUMENT_KINDS } from '../../../../functions/domain/billing/documents';

const DETAIL_ROUTES = { quote: 'QuoteDetail', invoice: 'InvoiceDetail' };
const EDITOR_ROUTES = { quote: 'QuoteEditor', invoice: 'InvoiceEditor' };

const buildParams = (kind, id) => ({ [DOCUMENT_KINDS[kind].idField]: id });

const isAboveDetail = (navigation, kind) => {
  const { routes, index } = navigation.getState();
  return routes[index - 1].name === DETAIL_ROUTES[kind];
};

export const openEditor = (navigation, kind, id) =>
  navigation.navigate(EDITOR_ROUTES[kind], buildParams(kind, id));

/** A draft opens in the editor, and anything else on its detail screen. */
export const openDocument = (navigation, kind, { id, status }) =>
  status === 'draft'
    ? openEditor(navigation, kind, id)
    : navigation.navigate(DETAIL_ROUTES[kind], buildParams(kind, id));

/** Leaves the editor for the detail screen of `id`, unless the user has already left it. */
export const closeEditor = (navigation, kind, id) => {
  if (!navigation.isFocused()) {
    return;
  }
  if (isAboveDetail(navigation, kind)) {
    navigation.goBack();
  } else {
    navigation.replace(DETAIL_ROUTES[kind], buildParams(kind, id));
  }
};

/** Closes the current screen of a deleted document, and its detail screen if that is beneath. */
export const leaveDocument = (navigation, kind) =>
  navigation.pop(isAboveDetail(navigation, kind) ? 2 : 1);
