import Contact from 'lucide-react-native/icons/contact';
import FileUp from 'lucide-react-native/icons/file-up';
import Sheet from 'lucide-react-native/icons/sheet';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { formatCount } from '../../../../functions/domain/text';
import { MAX_FILE_MEGABYTES } from '../../../../functions/domain/transfer/readContactFile';
import AppText from '../../../components/Ui/AppText';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import ErrorBanner from '../../../components/Ui/ErrorBanner';
import Panel from '../../../components/Ui/Panel';
import ProgressBar from '../../../components/Ui/ProgressBar';
import Screen from '../../../components/Ui/Screen';
import { useIsFilled } from '../../../services/api/syncApi';
import {
  useContactCount,
  useExportContacts,
  useImports,
  useReadContactFile,
} from '../../../services/api/transferApi';
import { showErrorToast } from '../../../utils/toast';
import ImportRow from './ImportRow';
import { useOpenPreview } from './useOpenPreview';

const EXPORT_BUTTONS = [
  { format: 'csv', label: 'Export CSV', icon: Sheet },
  { format: 'vcard', label: 'Export vCard', icon: Contact },
];

const ImportCard = ({ isReady, onChoosePhoneContacts }) => {
  const readFile = useReadContactFile();
  const openPreview = useOpenPreview();
  const isDisabled = !isReady || readFile.isPending;
  const handleChooseFile = () =>
    readFile.mutate(undefined, {
      onSuccess: source => source && openPreview(source),
    });

  return (
    <Card title="Bring your customers in">
      <AppText variant="secondary">
        {`Use a CSV or vCard file of up to ${MAX_FILE_MEGABYTES} MB from Google, Outlook, QuickBooks, Jobber, Housecall Pro or your own spreadsheet. You see a preview first, and nobody gets a message.`}
      </AppText>
      <ErrorBanner error={readFile.error} />
      {readFile.progress === null ? (
        <Button
          label="Choose a file"
          icon={FileUp}
          disabled={isDisabled}
          onPress={handleChooseFile}
        />
      ) : (
        <ProgressBar label="Reading the file" progress={readFile.progress} />
      )}
      <Button
        label="Choose phone contacts"
        icon={Smartphone}
        variant="outline"
        disabled={isDisabled}
        onPress={onChoosePhoneContacts}
      />
    </Card>
  );
};

const ExportCard = ({ isReady }) => {
  const { data: contactCount } = useContactCount();
  const { mutate, isPending, variables } = useExportContacts();
  return (
    <Card title="Take a copy">
      <AppText variant="secondary">
        {contactCount > 0
          ? `Save or send your ${formatCount(contactCount, 'contact')} with every note. CSV opens in a spreadsheet, and vCard in any address book.`
          : 'Once you have contacts, you can save or send them from here with every note.'}
      </AppText>
      <ButtonRow minWidth={150}>
        {EXPORT_BUTTONS.map(({ format, ...buttonProps }) => (
          <Button
            key={format}
            variant="tinted"
            disabled={!isReady || isPending || contactCount === 0}
            isBusy={isPending && variables === format}
            onPress={() => mutate(format, { onError: showErrorToast })}
            {...buttonProps}
          />
        ))}
      </ButtonRow>
    </Card>
  );
};

const ImportExportScreen = ({ navigation }) => {
  // With some contacts not yet downloaded, an import would add duplicates and an export would omit people.
  const isFilled = useIsFilled();
  const { data: imports } = useImports();
  return (
    <Screen title="Import and export">
      {!isFilled && (
        <Banner
          tone="blue"
          text="Still loading your contacts. Import and export are ready once they're all here."
        />
      )}
      <ImportCard
        isReady={isFilled}
        onChoosePhoneContacts={() => navigation.navigate('PhoneContacts')}
      />
      <ExportCard isReady={isFilled} />
      {imports.length > 0 && (
        <Panel title="Past imports">
          {imports.map(record => (
            <ImportRow
              key={record.id}
              importRecord={record}
              onPress={() =>
                navigation.navigate('ImportDetail', { importId: record.id })
              }
            />
          ))}
        </Panel>
      )}
    </Screen>
  );
};

export default ImportExportScreen;
