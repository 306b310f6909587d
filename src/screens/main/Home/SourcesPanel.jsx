import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../../functions/domain/text';
import AppText from '../../../components/Ui/AppText';
import Panel from '../../../components/Ui/Panel';
import Row from '../../../components/Ui/Row';
import { useLeadSummary } from '../../../services/api/contactsApi';
import { colors } from '../../../theme';

const COLLAPSED_ROW_COUNT = 4;

const getWidthStyle = (count, total) => ({
  width: `${(100 * count) / total}%`,
});

/** A bar's length is the leads, and its dark part the wins. */
const SourcesPanel = ({ onSelect }) => {
  const { sources } = useLeadSummary().data;
  const [isExpanded, setIsExpanded] = useState(false);
  if (sources.length === 0) {
    return null;
  }
  const rows = isExpanded ? sources : sources.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Panel
      title="Leads and wins by source"
      link={
        rows.length < sources.length && {
          label: 'Show all sources',
          onPress: () => setIsExpanded(true),
        }
      }
    >
      {rows.map(({ source, leadCount, winCount }) => (
        <Row key={source} onPress={() => onSelect(source)}>
          <View style={styles.labels}>
            <AppText variant="rowTitle" numberOfLines={1} style={styles.source}>
              {source || 'No source'}
            </AppText>
            <AppText variant="secondary">
              {formatCount(leadCount, 'lead')} · {formatCount(winCount, 'win')}
            </AppText>
          </View>
          <View
            style={[styles.leads, getWidthStyle(leadCount, rows[0].leadCount)]}
          >
            <View style={[styles.wins, getWidthStyle(winCount, leadCount)]} />
          </View>
        </Row>
      ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 4,
  },
  source: { flex: 1 },
  leads: { borderRadius: 3, backgroundColor: colors.border },
  wins: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
});

export default SourcesPanel;
