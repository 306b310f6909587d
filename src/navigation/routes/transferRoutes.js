import DuplicatesScreen from '../../screens/main/Duplicates/DuplicatesScreen';
import MergeScreen from '../../screens/main/Duplicates/MergeScreen';
import ImportDetailScreen from '../../screens/main/Transfer/ImportDetailScreen';
import ImportExportScreen from '../../screens/main/Transfer/ImportExportScreen';
import ImportPreviewScreen from '../../screens/main/Transfer/ImportPreviewScreen';
import PhoneContactsScreen from '../../screens/main/Transfer/PhoneContactsScreen';

export default [
  { name: 'ImportExport', component: ImportExportScreen },
  { name: 'PhoneContacts', component: PhoneContactsScreen },
  { name: 'ImportPreview', component: ImportPreviewScreen },
  { name: 'ImportDetail', component: ImportDetailScreen },
  { name: 'Duplicates', component: DuplicatesScreen },
  { name: 'Merge', component: MergeScreen },
];
