import InvoiceDetailScreen from '../../screens/main/Invoices/InvoiceDetailScreen';
import InvoiceEditorScreen from '../../screens/main/Invoices/InvoiceEditorScreen';
import InvoicesScreen from '../../screens/main/Invoices/InvoicesScreen';
import LineItemsScreen from '../../screens/main/LineItems/LineItemsScreen';
import QuoteDetailScreen from '../../screens/main/Quotes/QuoteDetailScreen';
import QuoteEditorScreen from '../../screens/main/Quotes/QuoteEditorScreen';
import QuotesScreen from '../../screens/main/Quotes/QuotesScreen';
import SettingsScreen from '../../screens/main/Settings/SettingsScreen';

export default [
  { name: 'Quotes', component: QuotesScreen },
  { name: 'QuoteDetail', component: QuoteDetailScreen },
  { name: 'QuoteEditor', component: QuoteEditorScreen },
  { name: 'Invoices', component: InvoicesScreen },
  { name: 'InvoiceDetail', component: InvoiceDetailScreen },
  { name: 'InvoiceEditor', component: InvoiceEditorScreen },
  { name: 'LineItems', component: LineItemsScreen },
  { name: 'Settings', component: SettingsScreen },
];
