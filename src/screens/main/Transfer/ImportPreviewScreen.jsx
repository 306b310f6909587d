import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useState } from 'react';
import { formatCount, formatNumber } from '../../../../functions/domain/text';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import Card from '../../../components/Ui/Card';
import Chips from '../../../components/Ui/Chips';
import ErrorBanner from '../../../components/Ui/ErrorBanner';
import LoadState from '../../../components/Ui/LoadState';
import PagedList from '../../../components/Ui/PagedList';
import ProgressBar from '../../../components/Ui/ProgressBar';
import Screen from '../../../components/Ui/Screen';
import {
  useImportPlan,
  useSaveImport,
} from '../../../services/api/transferApi';
import { useImportSourceStore } from '../../../store/importSourceStore';
import ImportOptions from './ImportOptions';
import ImportResultActions from './ImportResultActions';
import PlanRow from './PlanRow';

const TITLE = 'Import preview';

const OUTCOMES = {
  added: {
    label: 'to add',
    savedLabel: 'added',
    empty: {
      title: 'Nobody new',
      message: 'Everyone is already here or was skipped.',
    },
  },
  existing: {
    label: 'already here',
    empty: {
      title: 'Nobody was here already',
      message: 'People who were in your book before would be listed here.',
    },
  },
  skipped: {
    label: 'skipped',
    empty: {
      title: 'Nothing skipped',
      message: 'Everyone has a name, and a phone or email.',
    },
  },
};

const listOutcomeOptions = (plan, isSaved) =>
  Object.entries(OUTCOMES).map(([value, { label, savedLabel = label }]) => ({
    value,
    label: `${formatNumber(plan[value].length)} ${isSaved ? savedLabel : label}`,
  }));

const getItemKey = item => String(item.row);

/** Moves the source from the store into this screen's state, so that leaving frees it. */
const useSourceState = () => {
  const [source, setSource] = useState(
    () => useImportSourceStore.getState().source,
  );
  useEffect(() => useImportSourceStore.getState().setSource(null), []);
  return [source, setSource];
};

const PreviewFooter = ({ planQuery, saveImport, onImport }) => {
  if (saveImport.isSuccess) {
    return <ImportResultActions importId={saveImport.data} />;
  }
  if (saveImport.isPending) {
    return (
      <ProgressBar
        label="Adding contacts"
        progress={saveImport.progress ?? 0}
      />
    );
  }
  if (planQuery.isFetching) {
    return (
      <ProgressBar label="Checking contacts" progress={planQuery.progress} />
    );
  }
  const addedCount = planQuery.data.added.length;
  return (
    <>
      <ErrorBanner error={saveImport.error} />
      <Button
        label={
          addedCount > 0
            ? `Import ${formatCount(addedCount, 'contact')}`
            : 'Nobody new to import'
        }
        disabled={addedCount === 0}
        onPress={onImport}
      />
    </>
  );
};

const ImportPreviewScreen = () => {
  const [source, setSource] = useSourceState();
  const [kind, setKind] = useState('customer');
  const [selectedOutcome, setSelectedOutcome] = useState(null);
  const planQuery = useImportPlan(source);
  const saveImport = useSaveImport();
  const { data: plan, error, refetch } = planQuery;

  if (!plan || error) {
    return (
      <Screen title={TITLE} subtitle={source.name}>
        <LoadState error={error} onRetry={refetch}>
          <Card>
            <ProgressBar
              label="Checking contacts"
              progress={planQuery.progress}
            />
          </Card>
        </LoadState>
      </Screen>
    );
  }

  const isSaved = saveImport.isSuccess;
  const outcome =
    selectedOutcome ??
    Object.keys(OUTCOMES).find(name => plan[name].length > 0);
  // After a failure part of the plan may be saved, so it is made again before a retry.
  const handleImport = () =>
    saveImport.mutate(
      { plan, kind, fileName: source.name },
      { onError: () => refetch() },
    );

  return (
    <Screen
      title={isSaved ? 'Import finished' : TITLE}
      subtitle={source.name}
      isScrollable={false}
      toolbar={
        <Chips
          label="Show"
          options={listOutcomeOptions(plan, isSaved)}
          value={outcome}
          onSelect={setSelectedOutcome}
        />
      }
      footer={
        <PreviewFooter
          planQuery={planQuery}
          saveImport={saveImport}
          onImport={handleImport}
        />
      }
    >
      <PagedList
        key={outcome}
        list={{ rows: plan[outcome] }}
        keyExtractor={getItemKey}
        header={
          isSaved ? (
            <Banner
              tone="green"
              text={`${formatCount(plan.added.length, 'contact')} added. Nobody was sent a message.`}
            />
          ) : (
            !saveImport.isPending && (
              <ImportOptions
                columns={source.columns}
                kind={
                  plan.added.every(({ values }) => values.kind) ? null : kind
                }
                onChangeColumns={columns => setSource({ ...source, columns })}
                onChangeKind={setKind}
              />
            )
          )
        }
        renderRow={item => (
          <PlanRow item={item} outcome={outcome} rowNoun={source.rowNoun} />
        )}
        empty={{ icon: ListChecks, ...OUTCOMES[outcome].empty }}
      />
    </Screen>
  );
};

export default ImportPreviewScreen;
